import { formatAddress } from '@tidyround/domain/sites/address';
import { editSite } from '@tidyround/domain/sites/sites';
import { useTranslation } from '../../Context/Language.js';
import { RecordPage } from '../../Controls/RecordPage/RecordPage.js';
import { Row } from '../../Controls/Row.js';
import { withRecord } from '../../Controls/Screen/withRecord.js';
import { SyncMark } from '../../Controls/Sync/SyncMark.js';
import { useCan } from '../../Hooks/useCommands.js';
import { ArchivedMark } from './Controls/ArchivedMark.js';
import { Instructions } from './Pages/Instructions.js';
import { SiteActions } from './Pages/SiteActions.js';
import { SiteInsights } from './Pages/SiteInsights.js';
import { SiteOverview } from './Pages/SiteOverview.js';
import { SiteSetup } from './Pages/SiteSetup.js';

const TAB_PAGES = {
  overview: SiteOverview,
  history: SiteInsights,
  instructions: Instructions,
  setup: SiteSetup,
};

const Site = ({ record: site, navigation, route: { params } }) => {
  const { t } = useTranslation();
  const canEdit = useCan(editSite, site);
  const { id, active } = site;
  const tabNames = Object.keys(TAB_PAGES).filter(
    name => canEdit || name !== 'setup',
  );
  // A link from Insights names a period.
  const defaultTab = params.from ? 'history' : 'overview';
  const tab = tabNames.includes(params.tab) ? params.tab : defaultTab;
  const TabPage = TAB_PAGES[tab];

  return (
    <RecordPage
      title={site.name}
      action={
        canEdit && {
          icon: 'pencil-outline',
          label: t('common.edit'),
          onPress: () => navigation.navigate('SiteForm', { id }),
        }
      }
      identity={
        <Row
          icon="office-building-outline"
          title={site.clientName || site.name}
          subtitle={formatAddress(site)}
          aside={active ? <SyncMark id={id} /> : <ArchivedMark />}
        />
      }
      actions={<SiteActions site={site} />}
      mainAction={
        active && {
          icon: 'plus',
          title: t('planning.assignment'),
          label: t('planning.new'),
          onPress: () => navigation.navigate('AssignmentForm', { siteId: id }),
        }
      }
      tabs={tabNames.map(value => ({ value, label: t(`pages.tabs.${value}`) }))}
      tab={tab}
    >
      <TabPage site={site} />
    </RecordPage>
  );
};

export const SiteScreen = withRecord('sites', 'fieldNames.siteId', Site);
