import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { StatusChip } from '../../../Controls/Chips.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { Touchable } from '../../../Controls/Touchable.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useOpenPage } from '../../../Navigation/useOpenPage.js';
import { useStateLook } from '../Controls/VisitState.js';
import { BoardContext } from './BoardContext.js';
import { useGridStyles } from './useGridStyles.js';

const RowHours = ({ plannedMin, contractMin }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const formatHours = minutes => format.number(Math.round(minutes / 6) / 10);
  const planned = formatHours(plannedMin);
  const isAboveContract = contractMin !== null && plannedMin > contractMin;
  return (
    <Text
      variant="small"
      tone={isAboveContract ? 'warning' : 'muted'}
      style={[styles.hours, !isAboveContract && styles.regular]}
    >
      {contractMin === null
        ? t('board.hours', { planned })
        : t('board.hoursOfContract', {
            planned,
            contract: formatHours(contractMin),
          })}
    </Text>
  );
};

export const CoverRowName = ({ count }) => {
  const look = useStateLook('to_cover');
  return (
    <View style={[useGridStyles().name, styles.cover]}>
      <StatusChip {...look} label={joinLabels(look.label, count)} />
    </View>
  );
};

/** A row's person or site, with its planned hours. For a lead it opens their page. */
export const RowName = ({
  row: { id, kind, name, plannedMin, contractMin },
}) => {
  const gridStyles = useGridStyles();
  const { isDense } = useContext(BoardContext);
  const openPage = useOpenPage(kind === 'site' ? 'sites' : 'users', id);
  const Host = openPage ? Touchable : View;
  return (
    <Host
      style={[gridStyles.name, !isDense && styles.stacked]}
      {...(openPage && { onPress: openPage })}
    >
      <Text
        variant="caption"
        tone="text"
        numberOfLines={2}
        style={isDense && styles.name}
      >
        {name}
      </Text>
      {plannedMin !== null && (
        <RowHours plannedMin={plannedMin} contractMin={contractMin} />
      )}
    </Host>
  );
};

const styles = StyleSheet.create({
  cover: { paddingStart: 8, paddingVertical: 3 },
  stacked: {
    flexDirection: 'column',
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: 0,
  },
  name: { flex: 1 },
  hours: { flexShrink: 0 },
  regular: { fontWeight: '400' },
});
