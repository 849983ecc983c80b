// Who is notified of each command. Expected values come from the product's rules.
//
// A row names a request, its sender, and every notification that it creates, as
// `recipient code`. The request is a key of WRITE_OPERATIONS or of SCENARIOS, and
// its record is about `agent`. `supervisor` leads them, and `admin` is a second
// manager, who created the record unless agents create such records themselves.

const TABLE = `
PATCH /organizations/:id              | manager    | nobody
POST /users                           | manager    | nobody
PATCH /users/:id phone                | manager    | nobody
PATCH /users/:id team                 | manager    | agent appointment.newOrganiser, supervisor appointment.reassigned, otherSupervisor appointment.assigned, otherSupervisor request.reassigned
POST /teams                           | manager    | nobody
PATCH /teams/:id                      | manager    | nobody
POST /deletion-requests               | agent      | manager request.deletionAsked, admin request.deletionAsked
PATCH /deletion-requests/:id          | manager    | nobody
DELETE /deletion-requests/:id         | agent      | manager request.deletionWithdrawn, admin request.deletionWithdrawn
POST /preferences                     | agent      | nobody
PATCH /preferences/:id                | agent      | nobody
PATCH /notifications/:id              | agent      | nobody

POST /sites                           | manager    | nobody
PATCH /sites/:id                      | manager    | nobody
POST /sectors                         | manager    | nobody
PATCH /sectors/:id                    | manager    | nobody
POST /site-instructions               | manager    | agent assignment.instructionsChanged
PATCH /site-instructions/:id          | supervisor | agent assignment.instructionsChanged
POST /instruction-reads               | agent      | nobody
POST /announcements site              | supervisor | agent assignment.announced
PATCH /announcements/:id              | manager    | nobody
POST /announcement-reads              | agent      | nobody
POST /payroll-approvals               | supervisor | nobody
POST /payroll-periods                 | manager    | nobody
PATCH /payroll-periods/:id            | manager    | nobody
POST /work-contracts                  | manager    | nobody
PATCH /work-contracts/:id             | manager    | nobody
DELETE /work-contracts/:id            | manager    | nobody
POST /site-contracts                  | manager    | nobody
PATCH /site-contracts/:id             | manager    | nobody
DELETE /site-contracts/:id            | manager    | nobody
POST /catalogue-items                 | manager    | nobody
PATCH /catalogue-items/:id            | manager    | nobody
POST /checklist-templates             | manager    | nobody
PATCH /checklist-templates/:id        | manager    | nobody
DELETE /checklist-templates/:id       | manager    | nobody

POST /assignments                     | supervisor | agent assignment.new
PATCH /assignments/:id one-off        | supervisor | agent assignment.changed
PATCH /assignments/:id series         | supervisor | agent assignment.changedFrom
PATCH /assignments/:id move           | supervisor | agent assignment.moved
PATCH /assignments/:id replace        | supervisor | agent assignment.removed, colleague assignment.new
POST /closures                        | manager    | nobody
POST /closures planned                | manager    | agent assignment.siteClosed
DELETE /closures/:id planned          | manager    | agent assignment.siteReopened
POST /holidays                        | manager    | nobody
PATCH /holidays/:id                   | manager    | nobody
DELETE /holidays/:id                  | manager    | nobody
POST /handovers colleague             | supervisor | agent assignment.handedOver, colleague assignment.takenOver
POST /unavailabilities                | supervisor | nobody
DELETE /unavailabilities/:id          | supervisor | nobody
POST /cover-requests                  | supervisor | agent assignment.coverAsked
PATCH /cover-requests/:id accept      | agent      | admin assignment.coverAccepted
PATCH /cover-requests/:id decline     | agent      | admin assignment.coverDeclined

POST /interventions visit             | agent      | nobody
POST /interventions cancel            | agent      | supervisor intervention.cancelled
POST /interventions ad-hoc            | supervisor | agent intervention.given
PATCH /interventions/:id ad-hoc       | supervisor | agent intervention.changed
PATCH /interventions/:id status       | supervisor | agent intervention.stoppedByLead
PATCH /interventions/:id rework       | agent      | admin intervention.reworkDone
PATCH /interventions/:id tasks        | agent      | nobody
PATCH /interventions/:id share        | supervisor | nobody
POST /work-times                      | supervisor | agent intervention.corrected
PATCH /work-times/:id                 | supervisor | agent intervention.corrected
PATCH /work-times/:id accept          | supervisor | nobody

POST /reports linked                  | agent      | nobody
PATCH /reports/:id                    | agent      | nobody
PATCH /reports/:id share              | supervisor | nobody
PATCH /reports/:id handle             | supervisor | nobody
DELETE /photos/:id                    | agent      | nobody

POST /quality-checks                  | supervisor | agent quality.new
PATCH /quality-checks/:id             | admin      | agent quality.edited
PATCH /quality-checks/:id             | supervisor | agent quality.edited, admin quality.edited
PATCH /quality-checks/:id photos      | admin      | agent quality.edited
PATCH /quality-checks/:id site        | admin      | agent quality.edited
PATCH /quality-checks/:id date        | admin      | agent quality.edited
PATCH /quality-checks/:id ratings     | admin      | agent quality.changed
PATCH /quality-checks/:id agent       | admin      | colleague quality.new
PATCH /quality-checks/:id sign        | supervisor | nobody
PATCH /quality-checks/:id void        | supervisor | agent quality.voided, admin quality.voided
PATCH /quality-checks/:id share       | supervisor | nobody

POST /appointments                    | supervisor | agent appointment.new
PATCH /appointments/:id edit          | admin      | agent appointment.moved
PATCH /appointments/:id edit          | supervisor | agent appointment.moved, admin appointment.movedByLead
PATCH /appointments/:id close         | supervisor | agent appointment.cancelled, admin appointment.cancelledByLead
PATCH /appointments/:id follow-up     | supervisor | agent appointment.followedUp, admin appointment.updatedByLead
PATCH /appointments/:id notes         | admin      | agent appointment.updated
PATCH /appointments/:id outcome       | admin      | agent appointment.followedUp
PATCH /appointments/:id due-date      | admin      | agent appointment.followedUp
PATCH /appointments/:id confirm       | agent      | admin appointment.confirmed
PATCH /appointments/:id reschedule    | agent      | admin appointment.timeAsked
PATCH /appointments/:id keep-time     | admin      | agent appointment.timeKept

POST /orders                          | agent      | supervisor order.new
PATCH /orders/:id decide              | supervisor | agent order.approved, manager order.toDeliver, admin order.toDeliver
PATCH /orders/:id reject              | supervisor | agent order.rejected
PATCH /orders/:id deliver             | manager    | agent order.delivered
DELETE /orders/:id                    | agent      | nobody

POST /requests file                   | agent      | supervisor request.new
POST /requests file                   | manager    | agent request.filed, supervisor request.new
POST /requests accepted-absence       | manager    | agent request.markedAbsent, supervisor request.absent
PATCH /requests/:id comment           | agent      | supervisor request.comment
PATCH /requests/:id status            | supervisor | agent request.in_progress
PATCH /requests/:id amend             | supervisor | agent request.changed
PATCH /requests/:id accept            | manager    | agent request.accepted, supervisor request.absent
PATCH /requests/:id shorten           | manager    | agent request.changed, supervisor request.absenceChanged
PATCH /requests/:id share             | supervisor | nobody
DELETE /requests/:id                  | agent      | supervisor request.withdrawn
`;

export const NOTIFICATION_ROWS = TABLE.split('\n')
  .filter(Boolean)
  .map(line => line.split('|').map(column => column.trim()))
  .map(([name, sender, recipients]) => ({
    name,
    sender,
    expected: recipients === 'nobody' ? [] : recipients.split(', ').sort(),
  }));
