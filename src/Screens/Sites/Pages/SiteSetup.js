import { useNavigation } from '@react-navigation/native';
import { templateOf } from '@tidyround/domain/quality/templates';
import { byName, sortBy } from '@tidyround/domain/text/sorting';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Card, Section } from '../../../Controls/Card.js';
import { Divider } from '../../../Controls/Layout.js';
import { ShowMore } from '../../../Controls/Lists/ShowMore.js';
import {
  CardColumn,
  CardColumns,
} from '../../../Controls/RecordPage/CardColumns.js';
import { Row } from '../../../Controls/Row.js';
import { SyncMark } from '../../../Controls/Sync/SyncMark.js';
import { useAll, useRecord, useWhere } from '../../../Hooks/useRecords.js';
import { SiteTermsCard } from '../../Contracts/SiteTermsCard.js';
import { InspectionIntervalRow } from '../../Quality/Due/InspectionIntervalRow.js';
import { ArchivedMark } from '../Controls/ArchivedMark.js';

const Sectors = ({ siteId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sectors = useWhere('sectors', { siteId });
  const getSortRank = ({ id, active }) =>
    Number(id !== siteId) + Number(!active);
  return (
    <Section icon="floor-plan" title={t('admin.sectors.title')}>
      <ShowMore
        items={sortBy(byName(sectors), getSortRank)}
        first={20}
        isDivided
        renderItem={({ id, name, tasks, active }) => (
          <Row
            title={name}
            subtitle={
              tasks.length > 0
                ? t('admin.sectors.taskCount', { count: tasks.length })
                : t('admin.sectors.noTasks')
            }
            aside={active ? <SyncMark id={id} /> : <ArchivedMark />}
            onPress={() => navigation.navigate('SectorForm', { id })}
          />
        )}
      />
      <Button
        small
        kind="outline"
        icon="plus"
        title={t('admin.sectors.new')}
        onPress={() => navigation.navigate('SectorForm', { siteId })}
      />
    </Section>
  );
};

export const SiteSetup = ({ site }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id } = site;
  const instructions = useRecord('site-instructions', id)?.text;
  const template = templateOf(useAll('checklist-templates'), id);
  const createOpenHandler =
    (screen, params = { id }) =>
    () =>
      navigation.navigate(screen, params);

  return (
    <CardColumns>
      <CardColumn>
        <Sectors siteId={id} />
      </CardColumn>
      <CardColumn>
        <SiteTermsCard site={site} />
        <Card>
          <Row
            icon="key-outline"
            title={t('planning.instructions')}
            subtitle={instructions || t('admin.sites.instructionsHint')}
            onPress={createOpenHandler('InstructionsForm')}
          />
          <Divider />
          <Row
            icon="format-list-checks"
            title={t('admin.checklists.one')}
            subtitle={
              template
                ? t('admin.checklists.itemCount', {
                    count: template.labels.length,
                  })
                : t('admin.checklists.usesDefault')
            }
            onPress={createOpenHandler(
              'ChecklistForm',
              template ? { id: template.id } : { siteId: id },
            )}
          />
          <Divider />
          <InspectionIntervalRow site={site} />
        </Card>
      </CardColumn>
    </CardColumns>
  );
};
