import { sendRequest } from '@/services/api/client';
import type {
  Child,
  ChildInput,
  ChildList,
  Group,
  GroupInput,
  GroupList,
  RosterInput,
} from '@/services/api/types';

export const profileApi = {
  listChildren: () => sendRequest<ChildList>('GET', '/children'),
  saveChild: (id: string, data: ChildInput) =>
    sendRequest<Child>('PUT', `/children/${id}`, { data }),
  deleteChild: (id: string, stories: 'keep' | 'delete') =>
    sendRequest('DELETE', `/children/${id}`, { params: { stories } }),
  listGroups: () => sendRequest<GroupList>('GET', '/groups'),
  saveGroup: (id: string, data: GroupInput) => sendRequest<Group>('PUT', `/groups/${id}`, { data }),
  deleteGroup: (id: string) => sendRequest('DELETE', `/groups/${id}`),
  saveRoster: (data: RosterInput) => sendRequest('POST', '/rosters', { data }),
};
