import { createAppointment } from '@tidyround/domain/appointments/scheduling';
import { date as dateField } from '@tidyround/domain/records/fields';
import { addDays } from '@tidyround/domain/time/dates';
import { useState } from 'react';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { Card } from '../../Controls/Card.js';
import { Column } from '../../Controls/Layout.js';
import { ListScreen } from '../../Controls/Lists/ListScreen.js';
import { MonthCalendar } from '../../Controls/MonthCalendar.js';
import { Note } from '../../Controls/Note.js';
import { useCan } from '../../Hooks/useCommands.js';
import { useHistoryRange } from '../../Hooks/useHistoryRange.js';
import { TARGET } from '../../Themes/metrics.js';
import { AppointmentFilters } from './Controls/AppointmentFilters.js';
import { AppointmentRow, FollowUpRow } from './Items/AppointmentRow.js';
import { useAgenda } from './useAgenda.js';

// On the smallest phones it takes some of the margin, so that each day is a full target.
const CALENDAR_CARD = {
  width: '100%',
  minWidth: 7 * TARGET + 4,
  alignSelf: 'center',
  paddingHorizontal: 1,
  paddingVertical: 4,
};

export const AppointmentsScreen = ({ navigation, route: { params = {} } }) => {
  const { t } = useTranslation();
  const today = useToday();
  const canCreate = useCan(createAppointment);
  const { agentId, type, state } = params;
  const date = dateField.safeParse(params.date).data;
  const thisMonth = today.slice(0, 7);
  const [query, setQuery] = useState('');
  const [visibleMonth, setVisibleMonth] = useState(
    date?.slice(0, 7) ?? thisMonth,
  );

  const month = visibleMonth === thisMonth ? undefined : visibleMonth;
  const filters = { agentId, type, state, date, month };
  const { items, marks } = useAgenda({
    ...filters,
    query,
  });
  const firstDay = `${visibleMonth}-01`;
  const { error } = useHistoryRange(
    'appointments',
    firstDay,
    addDays(firstDay, 30),
  );

  const calendar = (
    <Column gap={10}>
      <Card style={CALENDAR_CARD}>
        <MonthCalendar
          value={date}
          marks={marks}
          onChange={day =>
            navigation.setParams({ date: day === date ? undefined : day })
          }
          onMonthChange={first => setVisibleMonth(first.slice(0, 7))}
        />
      </Card>
      {error && <Note tone="warning">{t('common.historyNeedsServer')}</Note>}
      {date && !marks[date] && items.length > 0 && (
        <Note icon="calendar-blank-outline">
          {t('appointments.noneThatDay')}
        </Note>
      )}
    </Column>
  );

  const renderCard = ({ appointment, isFollowUp, showsDay }) => {
    const Item = isFollowUp ? FollowUpRow : AppointmentRow;
    return (
      <Card style={{ paddingVertical: 10 }}>
        <Item
          appointment={appointment}
          showsDay={showsDay}
          onPress={() =>
            navigation.navigate('Appointment', { id: appointment.id })
          }
        />
      </Card>
    );
  };

  const emptyKey = month ? 'appointments.noneThatMonth' : 'appointments.none';
  return (
    <ListScreen
      title={t('menu.Appointments')}
      search={{
        value: query,
        onChange: setQuery,
        placeholder: t('appointments.search'),
      }}
      chips={
        <AppointmentFilters filters={filters} onChange={navigation.setParams} />
      }
      create={
        canCreate && {
          title: t('appointments.appointment'),
          label: t('appointments.new'),
          onPress: () =>
            navigation.navigate('AppointmentForm', { agentId, date }),
        }
      }
      side={calendar}
      items={items}
      isFiltered={Boolean(agentId || type || state)}
      renderCard={renderCard}
      empty={{
        icon: 'calendar-account-outline',
        message: t(date ? 'appointments.noneThatDay' : emptyKey),
        hint: t('appointments.noneHint'),
      }}
    />
  );
};
