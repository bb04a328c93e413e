/** Returns the credential of an `Authorization: Bearer` header, or an empty string. */
export function getBearerToken(request) {
  return /^Bearer (.+)$/i.exec(request.get('Authorization'))?.[1] ?? '';
}

export function getRecoveryCredentials(request) {
  return { recoveryCode: getBearerToken(request), clientAddress: request.ip };
}

/** Lets a request through when its bearer token is the recovery code of an active subscription. */
export function createRequirePremium({ entitlementService }) {
  return async (request, _response, next) => {
    await entitlementService.assertPremium(getRecoveryCredentials(request));
    next();
  };
}
