/** Helpers bound to `world` that the tests of several areas use. */
export function createTestClient(world) {
  /** Finishes the queued jobs, then lists what `recipient`, an address or E.164 number, has been sent. */
  async function listDeliveries(recipient, subjectPrefix = '') {
    await world.finishJobs();
    return world.mailbox.sentTo(recipient).filter(({ subject }) => subject.startsWith(subjectPrefix));
  }

  async function listMail(user, subjectPattern = /.*/) {
    return (await listDeliveries(user.email)).filter(({ subject }) => subjectPattern.test(subject));
  }

  /** Calls `route` on `record.id` as the user `record[role]`. */
  function callAs(role, record, route, body?) {
    return world.call(record[role], route, { params: { id: record.id }, body });
  }

  async function getGatewayRefundCents({ paymentId }) {
    await world.finishJobs();
    return world.gateway.listCharges().find(({ id }) => id === paymentId).refundedCents;
  }

  return { listDeliveries, listMail, callAs, getGatewayRefundCents };
}
