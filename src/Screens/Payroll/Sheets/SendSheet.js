import { getFileTitle } from '@tidyround/domain/payroll/wording';
import { isManager } from '@tidyround/domain/people/roles';
import { useState } from 'react';
import { useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { Note } from '../../../Controls/Note.js';
import { Row } from '../../../Controls/Row.js';
import { Sheet } from '../../../Controls/Sheets/Sheet.js';
import { Loading } from '../../../Controls/States.js';
import { useMe } from '../../../Hooks/useRecords.js';
import { useShareFile } from '../../../Hooks/useShareFile.js';
import { useMonthZip } from '../../ClientReports/useMonthZip.js';
import { ZipProgress } from '../../ClientReports/ZipProgress.js';

// The timesheets of 500 people take longer than an ordinary request may.
const FILE_TIMEOUT_MS = 5 * 60_000;

/**
 * The month's files. `name` is its key under `payroll.files` in the strings, and
 * `kind` under `payroll.fileTitles`.
 */
const FILES = [
  {
    name: 'workbook',
    kind: 'payroll',
    icon: 'file-excel-outline',
    extension: 'xlsx',
    path: '/payroll',
    params: { format: 'xlsx' },
  },
  {
    name: 'byPerson',
    kind: 'payroll',
    icon: 'file-delimited-outline',
    extension: 'csv',
    path: '/payroll',
    params: { format: 'csv' },
  },
  {
    name: 'byWeek',
    kind: 'weeks',
    icon: 'file-delimited-outline',
    extension: 'csv',
    path: '/payroll',
    params: { format: 'csv', by: 'week' },
  },
  {
    name: 'timesheets',
    kind: 'timesheets',
    icon: 'file-sign',
    extension: 'pdf',
    path: '/timesheets',
  },
];

/** Stays open after a file, since a month usually takes several. */
export const SendSheet = ({ payroll, onClose }) => {
  const { t } = useTranslation();
  const { syncNow } = useUserSession();
  const me = useMe();
  const shareFile = useShareFile();
  const [isLoading, setIsLoading] = useState(false);
  const { progress, shareZip } = useMonthZip(payroll.month);
  const isIdle = !isLoading && !progress;

  const sharePayrollFile = async ({ kind, extension, path, params }) => {
    setIsLoading(true);
    // The server builds the file, so queued corrections must reach it first.
    await syncNow();
    await shareFile(getFileTitle(kind, payroll, t), extension, {
      path,
      params: { month: payroll.month, ...params },
      timeout: FILE_TIMEOUT_MS,
    });
    setIsLoading(false);
  };

  return (
    <Sheet title={t('payroll.steps.send')} onClose={onClose}>
      {payroll.status === 'open' && (
        <Note tone="warning">{t('payroll.draftHint')}</Note>
      )}
      {isLoading && <Loading />}
      {progress && <ZipProgress progress={progress} />}
      {isIdle &&
        FILES.map(file => (
          <Row
            key={file.name}
            icon={file.icon}
            title={t(`payroll.files.${file.name}.title`)}
            subtitle={t(`payroll.files.${file.name}.summary`)}
            onPress={() => sharePayrollFile(file)}
          />
        ))}
      {isIdle && isManager(me) && (
        <Row
          icon="folder-zip-outline"
          title={t('clientReports.zipFile')}
          subtitle={t('clientReports.zipSummary')}
          onPress={shareZip}
        />
      )}
    </Sheet>
  );
};
