// The refresh token is an httpOnly cookie, which this header asks for. The access token lives only in memory.
export const clientHeaders = { 'X-Client': 'web' };
export const readTokens = async () => ({});
export const saveTokens = async () => {};
export const forgetTokens = async () => {};
