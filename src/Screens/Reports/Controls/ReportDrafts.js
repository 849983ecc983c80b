import { getReportSiteId } from '@tidyround/domain/reports/action';
import { shallowEqual, useSelector } from 'react-redux';
import { useTranslation } from '../../../Context/Language.js';
import {
  DraftCard,
  useStoredDrafts,
} from '../../../Controls/Forms/DraftCard.js';
import { Column } from '../../../Controls/Layout.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useRecord, useRecordSelector } from '../../../Hooks/useRecords.js';
import { selectRecords } from '../../../Redux/selectors.js';

const NEW_PREFIX = 'new_';
const VISIT_PREFIX = `${NEW_PREFIX}visit_`;

/** New reports have one draft per intervention or visit, so restoring one cannot change the link. */
export const getNewDraftName = ({ interventionId, visit }) =>
  visit
    ? `${VISIT_PREFIX}${visit.assignmentId}_${visit.date}`
    : NEW_PREFIX + (interventionId ?? '');

// The draft of an edit is named by its report's id.
const getFormParams = draftName => {
  if (draftName.startsWith(VISIT_PREFIX)) {
    const [assignmentId, date] = draftName
      .slice(VISIT_PREFIX.length)
      .split('_');
    return { assignmentId, date };
  }
  return draftName.startsWith(NEW_PREFIX)
    ? { interventionId: draftName.slice(NEW_PREFIX.length) }
    : { id: draftName };
};

const hasContent = ({ title, body, photoIds }) =>
  Boolean(title || body) || photoIds.length > 0;

/** The non-empty drafts of new reports and of edits to cached reports. */
export const useReportDrafts = () => {
  const drafts = useStoredDrafts('reports');
  return useSelector(
    state =>
      drafts.filter(
        ({ name, values }) =>
          hasContent(values) &&
          (name.startsWith(NEW_PREFIX) ||
            selectRecords(state).get('reports', name)),
      ),
    shallowEqual,
  );
};

const ReportDraft = ({ values, onPress }) => {
  const { t } = useTranslation();
  const site = useRecord('sites', useRecordSelector(getReportSiteId, values));
  const photoCount = values.photoIds.length;
  return (
    <DraftCard
      title={t('reports.unfinished')}
      subtitle={joinLabels(
        values.title,
        site?.name,
        photoCount > 0 && t('sync.photoCount', { count: photoCount }),
      )}
      onPress={onPress}
    />
  );
};

/** `onOpen` receives the ReportForm route params that restore the tapped draft. */
export const ReportDrafts = ({ drafts, onOpen }) =>
  drafts.length > 0 && (
    <Column gap={10}>
      {drafts.map(({ name, values }) => (
        <ReportDraft
          key={name}
          values={values}
          onPress={() => onOpen(getFormParams(name))}
        />
      ))}
    </Column>
  );
