// The product's permissions. Expected values come from its rules, never from the code.
//
// Each role has four columns, for whom the record is about:
//   own   the caller
//   team  an agent in the caller's team (for a manager, any team)
//   other an agent in another team
//   org   an agent in another organisation
//
// A cell is `yes` (allowed), `no` (omitted from the response), the status of the
// refusal, or `-` (the request does not depend on that column). 404 is for a record
// that the caller may not read, and 400 for a reference to one.

const READS = `
                                    | agent              | supervisor         | manager
                                    | own team other org | own team other org | own team other org
organizations                       | yes -    -     no  | yes -    -     no  | yes -    -     no
users                               | yes yes  yes   no  | yes yes  yes   no  | yes yes  yes   no
teams                               | yes -    -     no  | yes -    -     no  | yes -    -     no
sites                               | yes -    -     no  | yes -    -     no  | yes -    -     no
sectors                             | yes -    -     no  | yes -    -     no  | yes -    -     no
catalogue-items                     | yes -    -     no  | yes -    -     no  | yes -    -     no
checklist-templates                 | yes -    -     no  | yes -    -     no  | yes -    -     no
site-inspections                    | no  -    -     no  | yes -    -     no  | yes -    -     no
closures                            | yes -    -     no  | yes -    -     no  | yes -    -     no
holidays                            | yes -    -     no  | yes -    -     no  | yes -    -     no
handovers                           | yes no   no    no  | yes yes  no    no  | yes yes  yes   no
unavailabilities                    | yes no   no    no  | yes yes  no    no  | yes yes  yes   no
cover-requests                      | yes no   no    no  | yes yes  no    no  | yes yes  yes   no
site-instructions                   | yes no   no    no  | yes yes  yes   no  | yes yes  yes   no
instruction-reads                   | yes no   no    no  | yes no   no    no  | yes no   no    no
announcements                       | yes no   no    no  | yes yes  no    no  | yes yes  yes   no
announcement-reads                  | yes no   no    no  | yes yes  no    no  | yes yes  yes   no
assignments                         | yes no   no    no  | yes yes  no    no  | yes yes  yes   no
interventions                       | yes no   no    no  | yes yes  no    no  | yes yes  yes   no
work-contracts                      | yes no   no    no  | yes yes  no    no  | yes yes  yes   no
site-codes                          | no  -    -     no  | no  -    -     no  | no  -    -     no
site-contracts                      | no  -    -     no  | no  -    -     no  | yes -    -     no
payroll-approvals                   | yes no   no    no  | yes yes  no    no  | yes yes  yes   no
payroll-periods                     | no  -    -     no  | no  -    -     no  | yes -    -     no
work-times                          | yes no   no    no  | yes yes  no    no  | yes yes  yes   no
reports                             | yes no   no    no  | yes yes  no    no  | yes yes  yes   no
photos                              | yes no   no    no  | yes yes  no    no  | yes yes  yes   no
quality-checks                      | yes no   no    no  | yes yes  no    no  | yes yes  yes   no
appointments                        | yes no   no    no  | yes yes  no    no  | yes yes  yes   no
orders                              | yes no   no    no  | yes yes  no    no  | yes yes  yes   no
requests                            | yes no   no    no  | yes yes  no    no  | yes yes  yes   no
deletion-requests                   | yes no   no    no  | yes no   no    no  | yes yes  yes   no
notifications                       | yes no   no    no  | yes no   no    no  | yes no   no    no
preferences                         | yes no   no    no  | yes no   no    no  | yes no   no    no
`;

const OPERATIONS = `
                                    | agent              | supervisor         | manager
                                    | own team other org | own team other org | own team other org
GET /photos/:id/file report         | yes 404  404   404 | yes yes  404   404 | yes yes  yes   404
GET /photos/:id/file quality        | yes 404  404   404 | yes yes  404   404 | yes yes  yes   404
GET /photos/:id/file request        | yes 404  404   404 | yes yes  404   404 | yes yes  yes   404
GET /photos/:id/file instructions   | yes 404  404   404 | yes yes  yes   404 | yes yes  yes   404
GET /photos/:id/file announcement   | yes 404  404   404 | yes yes  404   404 | yes yes  yes   404
GET /reports/:id/pdf                | yes 404  404   404 | yes yes  404   404 | yes yes  yes   404
GET /quality-checks/:id/pdf         | yes 404  404   404 | yes yes  404   404 | yes yes  yes   404
GET /interventions/:id/pdf          | 403 403  403   403 | yes yes  404   404 | yes yes  yes   404
GET /requests/:id/pdf               | 403 403  403   403 | yes yes  404   404 | yes yes  yes   404
GET /visits                         | yes no   no    no  | yes yes  no    no  | yes yes  yes   no
GET /hours json                     | yes no   no    no  | yes yes  no    no  | yes yes  yes   no
GET /hours csv                      | yes no   no    no  | yes yes  no    no  | yes yes  yes   no
GET /hours xlsx                     | yes no   no    no  | yes yes  no    no  | yes yes  yes   no
GET /payroll json                   | yes no   no    no  | yes yes  no    no  | yes yes  yes   no
GET /payroll csv                    | yes no   no    no  | yes yes  no    no  | yes yes  yes   no
GET /payroll closed                 | yes no   no    no  | yes yes  no    no  | yes yes  yes   no
GET /timesheets                     | yes 404  404   404 | yes yes  404   404 | yes yes  yes   404
GET /margins                        | 403 -    -     403 | 403 -    -     403 | yes -    -     no
GET /insights                       | 403 403  403   403 | yes yes  no    no  | yes yes  yes   no
GET /insights/records               | 403 403  403   403 | yes yes  no    no  | yes yes  yes   no
GET /site-labels                    | 403 -    -     403 | 403 -    -     403 | yes -    -     400
POST /sites/:id/code                | 403 -    -     403 | 403 -    -     403 | yes -    -     404
GET /sites/:id/history              | 403 403  403   403 | yes yes  no    404 | yes yes  yes   404
GET /sites/:id/pdf                  | 403 403  403   403 | yes yes  no    404 | yes yes  yes   404
GET /sites/:id/client-report        | 403 403  403   403 | yes yes  no    404 | yes yes  yes   404
GET /last-contacts                  | 403 403  403   403 | yes yes  no    no  | yes yes  yes   no

POST /assignments                   | 403 403  403   403 | yes yes  403   400 | yes yes  yes   400
PATCH /assignments/:id one-off      | 403 404  404   404 | yes yes  404   404 | yes yes  yes   404
PATCH /assignments/:id series       | 403 404  404   404 | yes yes  404   404 | yes yes  yes   404
POST /closures                      | 403 -    -     403 | 403 -    -     403 | yes -    -     400
DELETE /closures/:id                | 403 -    -     404 | 403 -    -     404 | yes -    -     404
POST /holidays                      | 403 -    -     -   | 403 -    -     -   | yes -    -     -
PATCH /holidays/:id                 | 403 -    -     404 | 403 -    -     404 | yes -    -     404
DELETE /holidays/:id                | 403 -    -     404 | 403 -    -     404 | yes -    -     404
GET /public-holidays                | 403 -    -     -   | 403 -    -     -   | yes -    -     -
POST /handovers                     | 403 403  403   403 | yes yes  403   400 | yes yes  yes   400
POST /handovers successor           | 403 403  403   403 | yes yes  403   400 | yes yes  yes   400
POST /unavailabilities              | 403 403  403   403 | yes yes  403   400 | yes yes  yes   400
DELETE /unavailabilities/:id        | 403 404  404   404 | yes yes  404   404 | yes yes  yes   404
POST /cover-requests                | 403 403  403   403 | yes yes  403   400 | yes yes  yes   400
PATCH /cover-requests/:id accept    | yes 404  404   404 | yes 403  404   404 | yes 403  403   404
PATCH /cover-requests/:id decline   | yes 404  404   404 | yes 403  404   404 | yes 403  403   404
POST /interventions visit           | yes 404  404   404 | yes yes  404   404 | yes yes  yes   404
POST /interventions cancel          | yes 404  404   404 | yes yes  404   404 | yes yes  yes   404
POST /interventions ad-hoc          | yes 403  403   400 | yes yes  403   400 | yes yes  yes   400
PATCH /interventions/:id ad-hoc     | yes 404  404   404 | yes yes  404   404 | yes yes  yes   404
PATCH /interventions/:id status     | yes 404  404   404 | yes yes  404   404 | yes yes  yes   404
PATCH /interventions/:id tasks      | yes 404  404   404 | yes yes  404   404 | yes yes  yes   404
PATCH /interventions/:id share      | 403 404  404   404 | yes yes  404   404 | yes yes  yes   404
POST /work-times                    | 403 403  403   403 | 403 yes  403   403 | 403 yes  yes   400
PATCH /work-times/:id               | 403 404  404   404 | 403 yes  404   404 | 403 yes  yes   404
PATCH /work-times/:id accept        | 403 404  404   404 | 403 yes  404   404 | yes yes  yes   404

POST /reports linked                | yes 400  400   400 | yes yes  400   400 | yes yes  yes   400
PATCH /reports/:id                  | yes 404  404   404 | yes 403  404   404 | yes 403  403   404
PATCH /reports/:id share            | 403 404  404   404 | yes yes  404   404 | yes yes  yes   404
PATCH /reports/:id handle           | 403 404  404   404 | yes yes  404   404 | yes yes  yes   404
POST /photos                        | yes 404  404   404 | yes 403  404   404 | yes 403  403   404
DELETE /photos/:id                  | yes 404  404   404 | yes 403  404   404 | yes 403  403   404
POST /quality-checks                | 403 403  403   403 | 403 yes  403   400 | yes yes  yes   400
PATCH /quality-checks/:id           | 403 404  404   404 | 403 yes  404   404 | yes yes  yes   404
PATCH /quality-checks/:id sign      | 403 404  404   404 | 403 yes  404   404 | yes yes  yes   404
PATCH /quality-checks/:id void      | 403 404  404   404 | 403 yes  404   404 | yes yes  yes   404
PATCH /quality-checks/:id share     | 403 404  404   404 | 403 yes  404   404 | yes yes  yes   404

POST /appointments                  | 403 403  403   403 | 403 yes  403   400 | yes yes  yes   400
PATCH /appointments/:id edit        | 403 404  404   404 | 403 yes  404   404 | yes yes  yes   404
PATCH /appointments/:id follow-up   | 403 404  404   404 | 403 yes  404   404 | yes yes  yes   404
PATCH /appointments/:id close       | 403 404  404   404 | 403 yes  404   404 | yes yes  yes   404
PATCH /appointments/:id confirm     | yes 404  404   404 | yes 403  404   404 | yes 403  403   404
PATCH /appointments/:id reschedule  | yes 404  404   404 | yes 403  404   404 | yes 403  403   404
PATCH /appointments/:id keep-time   | 403 404  404   404 | 403 yes  404   404 | yes yes  yes   404

POST /orders                        | yes -    -     400 | yes -    -     400 | yes -    -     400
PATCH /orders/:id decide            | 403 404  404   404 | 403 yes  404   404 | yes yes  yes   404
POST /batch decide-order            | 403 404  404   404 | 403 yes  404   404 | yes yes  yes   404
PATCH /orders/:id deliver           | 403 404  404   404 | 403 403  404   404 | yes yes  yes   404
DELETE /orders/:id                  | yes 404  404   404 | yes 403  404   404 | yes 403  403   404

POST /requests file                 | yes 403  403   403 | yes yes  403   403 | yes yes  yes   400
POST /requests accepted-absence     | 403 403  403   403 | 403 yes  403   403 | yes yes  yes   400
POST /requests complaint            | 403 403  403   403 | yes yes  403   403 | yes yes  yes   400
PATCH /requests/:id comment         | yes 404  404   404 | yes yes  404   404 | yes yes  yes   404
PATCH /requests/:id status          | 403 404  404   404 | 403 yes  404   404 | yes yes  yes   404
PATCH /requests/:id amend           | 403 404  404   404 | 403 yes  404   404 | yes yes  yes   404
PATCH /requests/:id share           | 403 404  404   404 | yes yes  404   404 | yes yes  yes   404
DELETE /requests/:id                | yes 404  404   404 | yes 403  404   404 | yes 403  403   404

POST /payroll-approvals             | 403 403  403   403 | 403 yes  403   403 | yes yes  yes   400
POST /payroll-periods               | 403 -    -     -   | 403 -    -     -   | yes -    -     -
PATCH /payroll-periods/:id          | 404 -    -     404 | 404 -    -     404 | yes -    -     404
POST /work-contracts                | 403 403  403   403 | 403 403  403   403 | yes yes  yes   400
PATCH /work-contracts/:id           | 403 404  404   404 | 403 403  404   404 | yes yes  yes   404
DELETE /work-contracts/:id          | 403 404  404   404 | 403 403  404   404 | yes yes  yes   404
POST /site-contracts                | 403 -    -     403 | 403 -    -     403 | yes -    -     400
PATCH /site-contracts/:id           | 404 -    -     404 | 404 -    -     404 | yes -    -     404
DELETE /site-contracts/:id          | 404 -    -     404 | 404 -    -     404 | yes -    -     404

POST /preferences                   | yes -    -     -   | yes -    -     -   | yes -    -     -
PATCH /preferences/:id              | yes 404  404   404 | yes 404  404   404 | yes 404  404   404
PATCH /notifications/:id            | yes 404  404   404 | yes 404  404   404 | yes 404  404   404
POST /deletion-requests             | yes 403  403   403 | yes 403  403   403 | yes yes  yes   400
PATCH /deletion-requests/:id        | 403 404  404   404 | 403 404  404   404 | yes yes  yes   404
DELETE /deletion-requests/:id       | yes 404  404   404 | yes 404  404   404 | yes 403  403   404
POST /mentions/search               | 403 -    -     -   | 403 -    -     -   | yes -    -     -
POST /mentions/replace              | 403 403  403   403 | 403 403  403   403 | yes yes  yes   no

POST /users                         | 403 -    -     403 | 403 -    -     403 | yes -    -     400
PATCH /users/:id locale             | yes 403  403   404 | yes 403  403   404 | yes yes  yes   404
PATCH /users/:id pushTokens         | yes 403  403   404 | yes 403  403   404 | yes 403  403   404
PATCH /users/:id phone              | 403 403  403   404 | 403 403  403   404 | yes yes  yes   404
PATCH /users/:id lastDay            | 403 403  403   404 | 403 403  403   404 | yes yes  yes   404
PATCH /users/:id role               | 403 403  403   404 | 403 403  403   404 | yes yes  yes   404
POST /users/:id/reset-password      | 403 403  403   403 | 403 403  403   403 | yes yes  yes   404
POST /login-slips                   | 403 -    -     -   | 403 -    -     -   | yes -    -     -

PATCH /organizations/:id            | 403 -    -     404 | 403 -    -     404 | yes -    -     404
POST /teams                         | 403 -    -     403 | 403 -    -     403 | yes -    -     400
PATCH /teams/:id                    | 403 -    -     404 | 403 -    -     404 | yes -    -     404
POST /sites                         | 403 -    -     -   | 403 -    -     -   | yes -    -     -
PATCH /sites/:id                    | 403 -    -     404 | 403 -    -     404 | yes -    -     404
POST /sectors                       | 403 -    -     403 | 403 -    -     403 | yes -    -     400
PATCH /sectors/:id                  | 403 -    -     404 | 403 -    -     404 | yes -    -     404
POST /site-instructions             | 403 403  403   403 | yes yes  403   403 | yes yes  yes   400
PATCH /site-instructions/:id        | 403 404  404   404 | yes yes  403   404 | yes yes  yes   404
POST /instruction-reads             | yes -    -     400 | yes -    -     400 | yes -    -     400
POST /announcements site            | 403 -    -     403 | yes -    -     400 | yes -    -     400
POST /announcements team            | -   403  403   403 | -   yes  403   403 | -   yes  yes   400
POST /announcements everyone        | 403 -    -     -   | 403 -    -     -   | yes -    -     -
PATCH /announcements/:id            | 403 404  404   404 | 403 403  404   404 | yes yes  yes   404
POST /announcement-reads            | yes 404  404   404 | yes 403  404   404 | yes 403  403   404
POST /catalogue-items               | 403 -    -     -   | 403 -    -     -   | yes -    -     -
PATCH /catalogue-items/:id          | 403 -    -     404 | 403 -    -     404 | yes -    -     404
POST /checklist-templates           | 403 -    -     403 | 403 -    -     403 | yes -    -     400
PATCH /checklist-templates/:id      | 403 -    -     404 | 403 -    -     404 | yes -    -     404
DELETE /checklist-templates/:id     | 403 -    -     404 | 403 -    -     404 | yes -    -     404
POST /imports/:kind                 | 403 -    -     -   | 403 -    -     -   | yes -    -     -
GET /imports/:kind/template         | 403 -    -     -   | 403 -    -     -   | yes -    -     -
GET /imports/progress               | 403 -    -     -   | 403 -    -     -   | yes -    -     -
GET /export                         | 403 -    -     -   | 403 -    -     -   | yes -    -     -
GET /export/progress                | 403 -    -     -   | 403 -    -     -   | yes -    -     -
GET /client-reports                 | 403 -    -     -   | 403 -    -     -   | yes -    -     -
GET /client-reports/progress        | 403 -    -     -   | 403 -    -     -   | yes -    -     -
GET /logo                           | 403 -    -     -   | 403 -    -     -   | yes -    -     -
POST /logo                          | 403 -    -     -   | 403 -    -     -   | yes -    -     -
DELETE /logo                        | 403 -    -     -   | 403 -    -     -   | yes -    -     -
`;

const splitColumns = line => line.split('|').map(column => column.trim());

/** Returns `{ [row name]: [{ role, relation, expected }] }`, without the `-` cells. */
const parseTable = text => {
  const [roles, relations, ...rows] = text
    .split('\n')
    .filter(Boolean)
    .map(splitColumns);
  const parseRoleCells = (cells, index) =>
    cells.split(/ +/).map((expected, cellIndex) => ({
      role: roles[index + 1],
      relation: relations[index + 1].split(/ +/)[cellIndex],
      expected,
    }));

  return Object.fromEntries(
    rows.map(([name, ...columns]) => [
      name,
      columns
        .flatMap(parseRoleCells)
        .filter(({ expected }) => expected !== '-'),
    ]),
  );
};

export const READ_PERMISSIONS = parseTable(READS);

export const OPERATION_PERMISSIONS = parseTable(OPERATIONS);

const getSubject = ({ role, relation }, tenant, foreignTenant) =>
  ({
    own: { ...tenant, user: tenant[role] },
    team: { ...tenant, user: tenant.colleague },
    other: { ...tenant, user: tenant.outsider },
    org: { ...foreignTenant, user: foreignTenant.agent },
  })[relation];

/** Returns a row's cells as `[{ subject, cells }]`, so that they can share a record. */
export const groupBySubject = (row, tenant, foreignTenant) => {
  const groups = new Map();
  for (const cell of row) {
    const subject = getSubject(cell, tenant, foreignTenant);
    if (!groups.has(subject.user))
      groups.set(subject.user, { subject, cells: [] });
    groups.get(subject.user).cells.push(cell);
  }
  return [...groups.values()];
};
