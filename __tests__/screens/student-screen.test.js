import { act, fireEvent, screen } from '@testing-library/react-native';

import { StudentScreen } from '@/screens/student-screen';
import { useProfileStore } from '@/store/profile-store';

import { amir, buildSession, PRO_COUNSELOR, zoe } from '../support/counselor-fixtures';
import { renderScreen } from '../support/render-screen';
import { setUpSignedIn } from '../support/test-account';

const sessions = [
  buildSession({ id: 'older', title: 'Story one', sessionDate: '2026-11-02' }),
  buildSession({ id: 'newer', title: 'Story two' }),
  buildSession({ id: 'other', title: 'Story of Zoë', student: zoe }),
];

async function renderStudent(stories = sessions) {
  await setUpSignedIn({ ...PRO_COUNSELOR, children: [amir, zoe], stories });
  return renderScreen(StudentScreen, { childId: 'amir' });
}

it('lists the student’s own sessions, newest first', async () => {
  await renderStudent();
  const titles = screen.getAllByText(/^Story /).map(({ props }) => props.children);
  expect(titles).toEqual(['Story two', 'Story one']);
});

it('opens the steps of a practiced skill', async () => {
  await renderStudent();
  fireEvent.press(screen.getByRole('button', { name: 'Belly breathing, 2 sessions' }));
  expect(screen.getByText('Rest one hand on your belly.')).toBeOnTheScreen();
});

it.each([
  ['New story', 'CounselorBuilder'],
  ['Edit profile', 'ChildEditor'],
])('passes the student from "%s" to %s', async (buttonName, expectedRouteName) => {
  const { getRoute } = await renderStudent([]);
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  expect(getRoute()).toMatchObject({ name: expectedRouteName, params: { childId: 'amir' } });
});

it('says so when the profile has been deleted', async () => {
  await renderStudent([]);
  await act(async () => useProfileStore.setState({ children: [] }));
  expect(screen.getByText('This profile was deleted')).toBeOnTheScreen();
});
