import { Refusal } from '@tidyround/domain/records/refusal';

export const createHealthRoutes = ({ pool, photoStore, log }) => {
  let pendingCheck;

  // Concurrent requests share one write, since the route is public.
  const checkPhotoDirectory = () =>
    (pendingCheck ??= photoStore
      .checkWritable()
      .catch(err => {
        log.error({ err }, 'the photo directory cannot be written');
        throw new Refusal('unavailable', {
          reason: 'photo_directory_unwritable',
        });
      })
      .finally(() => (pendingCheck = undefined)));

  return [
    {
      method: 'GET',
      path: '/health',
      isPublic: true,
      handle: async (input, res) => {
        await pool.query('select');
        await checkPhotoDirectory();
        res.json({ status: 'ok' });
      },
    },
  ];
};
