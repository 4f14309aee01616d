import { waitFor } from '@testing-library/react-native';
import { DEFAULT_NOW } from '../builders';
import { api as devApi, createCongregation, listMail } from '../devServer/devApi';
import { API_URL } from '../devServer/environment';
import { startServer } from '../startServer';

// Each `createMember` takes a role, or null for an account that is no member.
export const SERVERS = [
  {
    name: 'the in-memory server',
    async createMember(role) {
      const server = await startServer({ member: role ? { role } : { active: false } });
      const { congregation, member, password } = server;
      return {
        url: server.url,
        account: { congregationCode: congregation.code, email: member.email, password },
        setNow: now => server.clock.setNow(now),
        readSignInToken: () => server.signInToken,
      };
    },
  },
  {
    name: 'the real server',
    async createMember(role) {
      const setNow = now => devApi.put('/dev/clock', { now });
      await setNow(DEFAULT_NOW);
      const [account] = await createCongregation([{ displayName: 'Ruth Okafor', role }]);
      return {
        url: API_URL,
        account,
        setNow,
        // The server sends the mail after its response.
        readSignInToken: () =>
          waitFor(async () => {
            const [mail] = await listMail(account.email);
            return mail.text.match(/(\w{4}-){3}\w{4}/)[0];
          }),
      };
    },
  },
];
