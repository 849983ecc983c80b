export default {
  refusals: {
    invalid: 'Some details are missing or wrong.',
    bad_credentials: 'The username or password is wrong.',
    unauthenticated:
      'Your session has ended. Sign in again: your unsent work is kept.',
    not_authorised: 'Account not authorised – contact your organisation',
    forbidden: 'Your role does not allow this.',
    password_change_required: 'Choose your own password first.',
    not_found: 'This no longer exists, or is not yours to see.',
    changed: 'Someone changed this in the meantime.',
    too_large: 'This is too large to send.',
    unsupported_media_type: 'The server cannot read data in this format.',
    too_many_requests: 'Too many attempts. Try again in 15 minutes.',
    server_busy:
      'The server is handling many requests from your organisation. Try again in a moment.',
    photo_directory_unwritable:
      'The server cannot write to its photo directory.',
    list_full:
      'The history of this item is full, so it cannot take another entry. Create a new one to continue.',
    key_reused: 'A different change was already sent under this key.',
    server_error: 'The server had a problem. Try again in a moment.',
    unavailable: 'The server is busy. Try again in a moment.',
    unreachable:
      'The server cannot be reached. Check your connection and try again.',
    device_failed:
      'This device could not save it. Free some space and try again.',
    set_aside: 'You set this aside so that the rest could be sent.',
    depends: 'It needs an earlier change that was not sent.',
  },
  errorsByField: {
    siteId: {
      required: 'Choose a site.',
    },
    sectorId: {
      required: 'Choose a sector.',
    },
    agentId: {
      required: 'Choose an agent.',
    },
  },
  fieldErrors: {
    required: 'Fill this in.',
    invalid: 'This value is not valid.',
    too_long: 'This text is too long.',
    too_many: 'There are too many here.',
    out_of_range: 'This value is out of range.',
    not_whole: 'Use a whole number.',
    bad_characters: 'This text holds a character that cannot be saved.',
    unknown: 'This choice is no longer available.',
    unknown_field: 'The server does not know this field.',
    repeated: 'This was given more than once.',
    taken: 'This is already in use.',
    changed: 'Someone else changed this.',
    not_editable: 'This cannot be changed here.',
    not_an_email: 'This is not an e-mail address.',
    not_a_time_zone: 'Use a time zone name such as Europe/Paris.',
    not_a_lead: 'Choose a supervisor or a manager.',
    not_in_site: 'This sector belongs to another site.',
    not_in_team: 'Choose someone from your own team.',
    last_manager: 'The organisation needs one active manager.',
    password_too_short: 'Use at least 8 characters.',
    wrong_password: 'This is not your current password.',
    same_password: 'Choose a password that differs from the old one.',
    not_a_picture: 'This file is not an image that can be read.',
    not_listed: 'The record does not list this photo.',
    too_many_pixels: 'This image has too many pixels.',
    file_too_large: 'This file is too large.',
  },
};
