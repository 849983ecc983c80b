import { useState } from 'react';
import { useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { Row } from '../../../Controls/Row.js';
import { Sheet } from '../../../Controls/Sheets/Sheet.js';
import { Loading } from '../../../Controls/States.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecord } from '../../../Hooks/useRecords.js';
import { useShareFile } from '../../../Hooks/useShareFile.js';

const FILE_TYPES = {
  xlsx: { title: 'Excel', icon: 'file-excel-outline' },
  csv: { title: 'CSV', icon: 'file-delimited-outline' },
};

const QuerySummary = ({ from, to, userId, siteId, teamId }) => {
  const format = useFormat();
  const user = useRecord('users', userId);
  const site = useRecord('sites', siteId);
  const team = useRecord('teams', teamId);
  return (
    <Text>
      {joinLabels(
        [from, to].map(day => format.date(day, 'full')).join(' – '),
        user?.displayName,
        site?.name,
        team?.name,
      )}
    </Text>
  );
};

/** Exports the hours for the period and filters in `query`. `children` precede the file types. */
export const ExportSheet = ({ query, onClose, children }) => {
  const { t } = useTranslation();
  const { syncNow } = useUserSession();
  const shareFile = useShareFile();
  const [isExporting, setIsExporting] = useState(false);

  const exportFile = async format => {
    setIsExporting(true);
    // The server builds the file, so queued corrections must reach it first.
    await syncNow();
    await shareFile(`${t('menu.Hours')} ${query.from} ${query.to}`, format, {
      path: '/hours',
      params: { ...query, format },
    });
    onClose();
  };

  return (
    <Sheet title={t('hours.export')} onClose={onClose}>
      <QuerySummary {...query} />
      {children}
      {isExporting ? (
        <Loading />
      ) : (
        Object.entries(FILE_TYPES).map(([format, row]) => (
          <Row
            key={format}
            {...row}
            subtitle={t(`hours.formats.${format}`)}
            onPress={() => exportFile(format)}
          />
        ))
      )}
    </Sheet>
  );
};
