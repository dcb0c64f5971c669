import { act, screen, waitFor } from '@testing-library/react-native';
import { createOneOfEach } from '../../support/apiRecords';
import { renderWithController, setOnline } from '../../support/app/renderApp';
import { openDestination } from '../../support/app/steps';

/** Opens Settings, offline, for a teacher with one record of each resource. `execute` runs a command as another screen would. */
export async function renderOfflineSettings() {
  const context = await renderWithController(createOneOfEach);
  const { workspace } = context.controller.state;
  await waitFor(() =>
    expect(workspace.sync.status.lastSyncedAt).not.toBeNull(),
  );
  await setOnline(false);
  await openDestination('Settings');
  await screen.findByText('No connection to your school’s server');
  return {
    ...context,
    workspace,
    execute: (name, input) =>
      act(() => workspace.store.execute({ name, input })),
    async reconnect() {
      await setOnline(true);
      await act(() => workspace.sync.requestSync());
    },
  };
}
