import { useNavigation, useRoute } from '@react-navigation/native';
import { findPlannedVisit } from '@tidyround/domain/planning/visits';
import { useState } from 'react';
import {
  SidePanel,
  usePanelOverlap,
} from '../../../Controls/Screen/SidePanel.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { AssignmentFormScreen } from '../AssignmentFormScreen.js';
import { dateParam } from '../dateParam.js';
import { VisitScreen } from '../VisitScreen.js';

const selectVisitId = (records, assignmentId, date) =>
  assignmentId && date && findPlannedVisit(records, assignmentId, date)?.id;

/**
 * Shows a visit or the assignment form beside the board. The visit is in the
 * route's parameters, so it has an address. The form opens above it.
 */
export const useBoardPanel = () => {
  const navigation = useNavigation();
  const { visit: id, on } = useRoute().params ?? {};
  const date = dateParam({ params: { date: on } });
  const visitId = useRecordSelector(selectVisitId, id, date);
  const [formParams, setFormParams] = useState(null);
  const overlap = usePanelOverlap();

  const showVisit = params => {
    setFormParams(null);
    navigation.setParams({ visit: params.id, on: params.date });
  };

  const openScreen = (name, params) => {
    if (name === 'Visit') showVisit(params);
    else if (name === 'AssignmentForm') setFormParams(params);
    else navigation.navigate(name, params);
  };

  const renderPanel = (name, component, params, onClose) => (
    <SidePanel
      key={JSON.stringify([name, params])}
      component={component}
      route={{ name, params }}
      onNavigate={openScreen}
      onClose={onClose}
    />
  );

  const element = formParams
    ? renderPanel('AssignmentForm', AssignmentFormScreen, formParams, () =>
        setFormParams(null),
      )
    : Boolean(id) &&
      renderPanel('Visit', VisitScreen, { id, date }, () => showVisit({}));
  return { element, visitId, openScreen, overlap: element ? overlap : 0 };
};
