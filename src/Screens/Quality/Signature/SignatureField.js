import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import {
  Field,
  useField,
  useParentForm,
} from '../../../Controls/Forms/Field.js';
import { Line } from '../../../Controls/Layout.js';
import { Text } from '../../../Controls/Text.js';
import { makeStyles } from '../../../Themes/makeStyles.js';
import { RADIUS } from '../../../Themes/metrics.js';
import { SignatureInk } from './SignatureInk.js';

// Closer points would lengthen the path without changing its look.
const MIN_POINT_DISTANCE = 2;

const formatPoint = ({ x, y }) => `${Math.round(x)} ${Math.round(y)}`;

/** A box to sign in with a finger. Its value is SVG path data. */
export const SignatureField = ({ name }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { getValues } = useParentForm();
  const field = useField(name);
  const lastPoint = useRef(null);

  const addPoint = (command, point) => {
    lastPoint.current = point;
    field.onChange(getValues(name) + command + formatPoint(point));
  };
  // The line of no length makes a tap a dot.
  const startStroke = point => addPoint(`M${formatPoint(point)}L`, point);
  const extendStroke = point => {
    const { x, y } = lastPoint.current;
    const distance = Math.hypot(point.x - x, point.y - y);
    if (distance >= MIN_POINT_DISTANCE) addPoint('L', point);
  };
  // With no minimum distance it takes the touch before the sheet's ScrollView can.
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(startStroke)
    .onUpdate(extendStroke);

  return (
    <Field field={field}>
      <View style={styles.pad}>
        <View style={styles.baseline} />
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label={t('signatures.signHere')}
            collapsable={false}
            style={StyleSheet.absoluteFill}
          >
            {Boolean(field.value) && <SignatureInk path={field.value} />}
          </View>
        </GestureDetector>
      </View>
      <Line spread>
        <Text variant="secondary">{t('signatures.signHere')}</Text>
        <Button
          small
          kind="plain"
          icon="eraser"
          title={t('common.clear')}
          disabled={!field.value}
          onPress={() => field.onChange('')}
        />
      </Line>
    </Field>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  pad: {
    height: 170,
    overflow: 'hidden',
    borderRadius: RADIUS.field,
    backgroundColor: colors.mutedTint,
  },
  baseline: {
    position: 'absolute',
    start: 24,
    end: 24,
    bottom: 32,
    height: 1,
    backgroundColor: colors.muted,
  },
}));
