/** The fields of ad-hoc work whose record holds 100 tasks of 600 bytes: about 61 kB. */
export const prepareLargeJob = async ({ manager, site }) => {
  const tasks = Array.from({ length: 100 }, (_, index) =>
    String.fromCodePoint(0x4e00 + index).repeat(200),
  );
  const sector = await manager.create('sectors', {
    siteId: site.id,
    name: 'Laboratory',
    tasks,
  });
  return {
    siteId: site.id,
    sectorId: sector.id,
    description: 'Spill',
  };
};
