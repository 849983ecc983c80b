import { isManager } from '@tidyround/domain/people/roles';
import { createCloseSignal } from '../http/closeSignal.js';
import { preparePhoto } from '../photos/prepare.js';
import { MAX_FILE_BYTES } from '../photos/routes.js';
import { findLogo } from './letterhead.js';

const SAVE_LOGO = `
  insert into logos (org_id, jpeg) values ($1, $2)
  on conflict (org_id) do update set jpeg = excluded.jpeg`;

const buildLogoResponse = jpeg => ({
  dataUri: jpeg ? `data:image/jpeg;base64,${jpeg.toString('base64')}` : null,
});

export const createLogoRoutes = ({ store }) => {
  const sendLogo = async ({ caller }, res) => {
    const jpeg = await store.read(caller, ({ db }) =>
      findLogo(db, caller.actor.orgId),
    );
    res.json(buildLogoResponse(jpeg));
  };

  const saveLogo = async ({ caller, file }, res) => {
    const { orgId } = caller.actor;
    const signal = createCloseSignal(res);
    const { thumb } = await preparePhoto(file.buffer, { orgId, signal });
    await store.transact(caller, ({ db }) =>
      db.query(SAVE_LOGO, [orgId, thumb]),
    );
    res.json(buildLogoResponse(thumb));
  };

  const deleteLogo = async ({ caller }, res) => {
    await store.transact(caller, ({ db }) =>
      db.query('delete from logos where org_id = $1', [caller.actor.orgId]),
    );
    res.status(204).end();
  };

  return [
    { method: 'GET', handle: sendLogo },
    { method: 'POST', maxFileBytes: MAX_FILE_BYTES, handle: saveLogo },
    { method: 'DELETE', handle: deleteLogo },
  ].map(route => ({ ...route, path: '/logo', allows: isManager }));
};
