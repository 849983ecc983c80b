import { isImportKind } from '@tidyround/domain/imports/kinds';
import { useTranslation } from '../../Context/Language.js';
import { Card } from '../../Controls/Card.js';
import { ProgressBar } from '../../Controls/ProgressBar.js';
import { Screen } from '../../Controls/Screen/Screen.js';
import { EmptyState } from '../../Controls/States.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { ChooseFile } from './Pages/ChooseFile.js';
import { Imported } from './Pages/Imported.js';
import { Preview } from './Pages/Preview.js';
import { useImport } from './useImport.js';

const Working = ({ progress: { step, done, total } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Screen title={t('imports.title')}>
      <Card aria-live="polite">
        <EmptyState
          icon="file-sync-outline"
          message={t(`imports.steps.${step}`, {
            done: format.number(done),
            total: format.number(total ?? 0),
          })}
          hint={t('imports.allOrNothing')}
        />
        <ProgressBar value={total ? done / total : 0} />
      </Card>
    </Screen>
  );
};

const Import = ({ kind }) => {
  const job = useImport(kind);
  if (job.progress) return <Working progress={job.progress} />;
  if (!job.result) return <ChooseFile kind={kind} job={job} />;
  return job.result.saved ? (
    <Imported kind={kind} result={job.result} />
  ) : (
    <Preview kind={kind} job={job} />
  );
};

export const ImportScreen = ({ route }) => {
  const kind = isImportKind(route.params?.kind) ? route.params.kind : 'people';
  return <Import key={kind} kind={kind} />;
};
