/** Health means data freshness. Only the lack of any timetable makes a replica unfit to serve. */
export function createHealthService({
  timetableStore,
  agencyFeeds,
  alertService,
  premiumServices,
}) {
  function getHealth() {
    const agencies = {};
    for (const [agencyId, agencyFeed] of agencyFeeds) {
      agencies[agencyId] = {
        timetable: timetableStore.getHealth(agencyId),
        ...agencyFeed.getHealth(),
      };
    }
    const { database } = premiumServices.getHealth();

    const isDegraded =
      database === 'down' ||
      Object.values(agencies).some(
        ({ timetable, tripUpdates, positions }) =>
          timetable.status !== 'current' ||
          tripUpdates.status === 'unavailable' ||
          positions.status === 'unavailable',
      );
    const readyStatus = isDegraded ? 'degraded' : 'ok';
    return {
      status: timetableStore.isReady() ? readyStatus : 'unavailable',
      agencies,
      alerts: alertService.getHealth(),
      database,
    };
  }

  return { getHealth };
}
