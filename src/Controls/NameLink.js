import { StyleSheet } from 'react-native';
import { useOpenPage } from '../Navigation/useOpenPage.js';
import { TARGET } from '../Themes/metrics.js';
import { Icon } from './Icon.js';
import { RecordName } from './RecordName.js';
import { Touchable } from './Touchable.js';

/** The name of a site or a person. For a lead it links to that record's page. */
export const NameLink = ({ entity, id, ...textProps }) => {
  const openPage = useOpenPage(entity, id);
  if (!openPage)
    return (
      <RecordName
        entity={entity}
        id={id}
        numberOfLines={undefined}
        {...textProps}
      />
    );
  return (
    <Touchable onPress={openPage} style={styles.link}>
      <RecordName entity={entity} id={id} {...textProps} tone="brand" />
      <Icon name="chevron-right" size={18} tone="brand" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  // The negative margin keeps the line as high as plain text.
  link: {
    minHeight: TARGET,
    paddingVertical: 10,
    marginVertical: -10,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
