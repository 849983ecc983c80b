import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../../Context/Engine.js';
import { MenuSheet } from '../../../Controls/Sheets/MenuSheet.js';
import { useShareFile } from '../../../Hooks/useShareFile.js';

const FORMATS = {
  xlsx: { title: 'Excel', icon: 'file-excel-outline' },
  csv: { title: 'CSV', icon: 'file-delimited-outline' },
};

/** The header's `action`, and its `sheet` of files for the period and filters in `query`. */
export const useExportMenu = query => {
  const { t } = useTranslation();
  const { syncNow } = useWorkspace();
  const share = useShareFile();
  const [isOpen, setIsOpen] = useState(false);

  const download = async format => {
    // The server makes the file, so it must first have this device's corrections.
    await syncNow();
    const title = `${t('menu.Hours')} ${query.from} ${query.to}`;
    await share(title, format, {
      path: '/hours',
      params: { ...query, format },
    });
  };
  const items = Object.entries(FORMATS).map(([format, row]) => ({
    ...row,
    subtitle: t(`hours.formats.${format}`),
    onPress: () => download(format),
  }));

  return {
    action: {
      icon: 'tray-arrow-down',
      label: t('hours.export'),
      onPress: () => setIsOpen(true),
    },
    sheet: isOpen && (
      <MenuSheet
        title={t('hours.export')}
        items={items}
        onClose={() => setIsOpen(false)}
      />
    ),
  };
};
