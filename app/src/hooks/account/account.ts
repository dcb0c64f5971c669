import {
  accountSchema,
  deviceListSchema,
  type Account,
  type AccountEdit,
  type PasswordChange,
  type SignedInDevice,
} from '@noticebook/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';
import { unwrapResult } from '@/services/api/apiResult';
import { useSessionController } from '../session';
import { useIsOnline } from '../sync';
import { useWorkspace } from '../workspace';

const ACCOUNT_PATH = '/account';
const DEVICES_PATH = '/account/devices';

const emptyResponseSchema = z.object({});

interface DeviceList {
  items: SignedInDevice[];
}

/** Reads `path` from the server on mount, and again on reconnecting. */
function useServerQuery<Data>(
  path: string,
  responseSchema: z.ZodType<Data>,
): UseQueryResult<Data> {
  const { api } = useWorkspace();
  return useQuery({
    queryKey: [path],
    queryFn: async () =>
      unwrapResult(await api.request({ method: 'GET', path, responseSchema })),
    enabled: useIsOnline(),
  });
}

/** Also copies a name that was changed on another device into the session. */
export function useAccount(): UseQueryResult<Account> {
  const controller = useSessionController();
  const query = useServerQuery(ACCOUNT_PATH, accountSchema);
  const teacher = query.data?.teacher;
  useEffect(() => {
    if (teacher) void controller.updateTeacher(teacher);
  }, [controller, teacher]);
  return query;
}

export function useDevices(): UseQueryResult<DeviceList> {
  return useServerQuery(DEVICES_PATH, deviceListSchema);
}

/** These bypass the outbox: each needs a connection, and throws an `ApiError`. */
interface AccountActions {
  updateAccount(edit: AccountEdit): Promise<void>;
  changePassword(change: PasswordChange): Promise<void>;
  revokeDevice(id: string): Promise<void>;
}

export function useAccountActions(): AccountActions {
  const controller = useSessionController();
  const { api, queryClient } = useWorkspace();
  return {
    async updateAccount(edit) {
      const account = unwrapResult(
        await api.request({
          method: 'PATCH',
          path: ACCOUNT_PATH,
          body: edit,
          responseSchema: accountSchema,
        }),
      );
      await queryClient.cancelQueries({ queryKey: [ACCOUNT_PATH] });
      queryClient.setQueryData([ACCOUNT_PATH], account);
      await controller.updateTeacher(account.teacher);
    },
    async changePassword(change) {
      const result = await api.request({
        method: 'PUT',
        path: '/account/password',
        body: change,
        responseSchema: emptyResponseSchema,
      });
      // A refusal may mean that `canResetPassword` has expired.
      void queryClient.invalidateQueries({ queryKey: [ACCOUNT_PATH] });
      unwrapResult(result);
    },
    async revokeDevice(id) {
      unwrapResult(
        await api.request({
          method: 'DELETE',
          path: `${DEVICES_PATH}/${id}`,
          body: {},
          responseSchema: emptyResponseSchema,
        }),
      );
      await queryClient.cancelQueries({ queryKey: [DEVICES_PATH] });
      queryClient.setQueryData<DeviceList>(
        [DEVICES_PATH],
        list =>
          list && { items: list.items.filter(device => device.id !== id) },
      );
    },
  };
}
