// Documentation only: no tool checks these types.

/**
 * Synchronous reads. A device's hold what its user may read, with its queue on top.
 * In a write on the server they hold every field of the organisation's records.
 *
 * @typedef {object} Records
 * @property {(entity: string, id: string) => object | undefined} get
 * @property {(entity: string, match: object, neededFields?: string[]) => object[]} where
 *   The records whose fields equal those of `match`. Null matches null, and undefined matches nothing.
 *   A `where` that runs on the server needs an index: see `create_org_index`.
 *   With `neededFields`, the server fetches only those and `id`.
 * @property {(entity: string) => object[]} all
 */

/**
 * A kind of record.
 *
 * @typedef {object} Entity
 * @property {string} name Its route. Its table has the same name, with underscores.
 * @property {(record: object, records: Records, today: string) => string[] | null} audience
 *   The users who read it, or `EVERYONE`. Their supervisors and the managers read it too.
 * @property {(record: object, records: Records) => string[] | null} [leadAudience]
 *   The users who read it only while they are a lead.
 * @property {'owner' | 'private' | 'leads'} [readers] Limits it to the audience alone,
 *   leaves out the supervisors, or adds every supervisor.
 * @property {(record: object) => string | undefined} [getReaders] `readers`, where it differs by record.
 * @property {Object<string, (changed: object, records: Records) => object[]>} [audienceDependencies]
 *   By entity, the records whose audience and retention date depend on `changed`.
 * @property {(record: object, context: object) => object} [present] What `context.actor`
 *   sees of it. Every response and pull uses it, so this is where a field is hidden.
 * @property {(record: object) => Object<string, ?string>} [getPreloadIds] By entity, the id
 *   that `present` looks up. A pull fetches these first, so that `present` runs only once.
 * @property {string} [subjectField] Holds the id of the user whom it is about. `present`
 *   changes nothing for that user's leads, so their pulls leave the row unparsed.
 * @property {(record: object, records: Records) => string | null} [getRetentionDate]
 *   The date from which it is history, or null while it is open.
 * @property {boolean} [isHighVolume] A manager's device keeps less of its history.
 * @property {string[]} [sets] The fields whose edits merge as additions and removals.
 * @property {string | { first: string, last: string }} [datedBy] The field that a list's
 *   `from` and `to` apply to, or the fields of its first and last days.
 * @property {string[]} [verbatimFields] The fields that an erasure neither searches nor changes.
 * @property {string[]} [filters] The fields by which a list can be filtered.
 */

/**
 * A kind of write.
 *
 * @typedef {object} Command
 * @property {string} name The name of its export. Devices store it in their queues.
 * @property {'POST' | 'PATCH' | 'DELETE'} method
 * @property {string} entity
 * @property {import('zod').ZodObject} schema Its input. Any other field is refused.
 * @property {(context: CommandContext) => boolean} allows The whole rule of who may
 *   run it. It may throw a Refusal that says why not. Buttons ask it with an empty `input`.
 * @property {(context: CommandContext) => boolean} [admits] Lets in a user who can no
 *   longer read the record, and would get `not_found`.
 * @property {boolean} [supersedesRefused] Queueing it discards its refused attempts on that record.
 * @property {string[]} [sourceLinks] Its optional fields that name the record which led to it.
 *   If the server refuses only these, as `unknown`, a device sends it again without them.
 * @property {boolean} [isTap] It records time, so the app adds `deviceId` and `sequence`.
 * @property {boolean} [skipsConflictCheck] For status changes and appended notes, which
 *   the record's state decides, and not the later `updatedAt`.
 * @property {(context: CommandContext) => Effects} apply Throws a Refusal for invalid
 *   input or a conflicting state.
 */

/**
 * @typedef {object} CommandContext
 * @property {Records} records
 * @property {object} actor The user who writes.
 * @property {object} input The parsed body. In `apply`, it is merged with other edits.
 * @property {string} [id] The id in the path of a PATCH or DELETE.
 * @property {object} [record] The record with that id.
 * @property {object} [base] The values that the actor saw in the fields of `input`.
 * @property {object} [replaced] The values of other writers that `input` overwrites.
 * @property {string} key The write's idempotency key. A history entry takes it as its
 *   id, so that a replay adds nothing.
 * @property {string} now The instant of this execution, or an earlier one if it `isRewound`.
 * @property {boolean} isRewound Whether it is a change of the plan that is resent after a
 *   restore: see domain/commands/restoreWindow.js.
 * @property {string} deviceTime The body's `updatedAt` as it was sent, or else `now`.
 * @property {string} claimedTime `deviceTime`, at most `now`. It settles conflicts.
 * @property {string} time When the user acted: `claimedTime`, unless that is over a year ago.
 * @property {object} [figures] A month's payroll, for the commands that only the server
 *   runs: see server/records/isolatedCommands.js.
 * @property {string} today
 * @property {string} timeZone The organisation's.
 */

/**
 * @typedef {object} Effects
 * @property {Object<string, object[]>} [save] Whole records, by entity.
 * @property {Object<string, string[]>} [remove] Ids, by entity.
 * @property {object[]} [notices] See `resolveNotices`.
 * @property {string} [id] The record to respond with, if the write does not name it.
 */

/**
 * A command's effects, with their audit fields and photo records.
 *
 * @typedef {Effects & { command: string, entity: string, replaced?: object }} Outcome
 */

/**
 * @typedef {object} Write
 * @property {string} command A command's name.
 * @property {string} method The command's method.
 * @property {string} path `/<entity>` for a POST, and otherwise `/<entity>/<id>`.
 * @property {object} body The command's input, with an optional `updatedAt` and `base`.
 * @property {string} [key] The idempotency key.
 */

export {};
