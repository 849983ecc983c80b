import { useNavigation } from '@react-navigation/native';
import { editSiteInstructions } from '@tidyround/domain/planning/siteInstructions';
import { byName } from '@tidyround/domain/text/sorting';
import { useTranslation } from '../../../Context/Language.js';
import { IconButton } from '../../../Controls/Button.js';
import { Card, Section } from '../../../Controls/Card.js';
import { PhotoGrid } from '../../../Controls/Photos/PhotoGrid.js';
import {
  CardColumn,
  CardColumns,
} from '../../../Controls/RecordPage/CardColumns.js';
import { Text } from '../../../Controls/Text.js';
import { useCan } from '../../../Hooks/useCommands.js';
import { useRecord, useWhere } from '../../../Hooks/useRecords.js';
import { Translations } from '../../Instructions/Translations.js';
import { AddressRow } from '../../Planning/Controls/links.js';
import { TaskList } from '../../Planning/Visit/PlannedTasks.js';

/** What a crew needs on site: the way in, and each sector's tasks. */
export const Instructions = ({ site }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const instructions = useRecord('site-instructions', site.id);
  const { text, photoIds = [] } = instructions ?? {};
  const sectors = useWhere('sectors', { siteId: site.id, active: true });
  const canEdit = useCan(editSiteInstructions, instructions, {
    siteId: site.id,
  });
  const editButton = canEdit && (
    <IconButton
      icon="pencil-outline"
      label={t('pages.editInstructions')}
      onPress={() => navigation.navigate('InstructionsForm', { id: site.id })}
      style={{ margin: -8 }}
    />
  );

  return (
    <CardColumns>
      <CardColumn>
        <Section
          icon="key-outline"
          title={t('planning.instructions')}
          aside={editButton}
        >
          {Boolean(text) && <Text selectable>{text}</Text>}
          {!text && photoIds.length === 0 && (
            <Text tone="muted">{t('pages.noInstructions')}</Text>
          )}
          <PhotoGrid ids={photoIds} hidesUploaded />
          <Text variant="secondary">{t('admin.sites.instructionsHint')}</Text>
        </Section>
        {instructions && <Translations instructions={instructions} />}
        {Boolean(site.addressText) && (
          <Card>
            <AddressRow address={site.addressText} />
          </Card>
        )}
      </CardColumn>
      <CardColumn>
        {byName(sectors).map(({ id, name, tasks }) => (
          <Section key={id} icon="format-list-checks" title={name}>
            <TaskList tasks={tasks} />
            {tasks.length === 0 && (
              <Text tone="muted">{t('admin.sectors.noTasks')}</Text>
            )}
          </Section>
        ))}
      </CardColumn>
    </CardColumns>
  );
};
