import type { ApiClient } from '../api/client';
import type { Schemas } from '../api/schemas';
import type { AdminMember, Congregation } from '../domain/records';
import { createQueryFunction, type QueryFunction } from './queryFunction';
import { requestServer, serverApi } from './serverApi';
import { getSessionClient } from './sessionClient';
import { requestSync } from './syncThunks';

const memberQueries = serverApi.injectEndpoints({
  endpoints: build => ({
    listMembers: build.query<AdminMember[], void>({
      queryFn: requestServer(api => api.get<AdminMember[]>('/admin/members')),
      providesTags: ['admin'],
    }),
  }),
});

/** Shows the changed member without waiting for the list to be fetched again. */
function changeMember<Argument>(
  request: (api: ApiClient, argument: Argument) => Promise<{ data: AdminMember }>,
): QueryFunction<AdminMember, Argument> {
  return createQueryFunction(argument => async (dispatch, getState) => {
    const { data: changedMember } = await request(dispatch(getSessionClient()), argument);
    dispatch(
      memberQueries.util.updateQueryData('listMembers', undefined, members =>
        members.map(member => (member.id === changedMember.id ? changedMember : member)),
      ),
    );
    // The server does not notify the session that wrote, and only a pull updates the profile.
    if (changedMember.id === getState().session.profile?.member.id) {
      dispatch(requestSync());
    }
    return changedMember;
  });
}

const memberMutations = serverApi.injectEndpoints({
  endpoints: build => ({
    createMember: build.mutation<AdminMember, Schemas['MemberCreateRequest']>({
      queryFn: requestServer((api, body) => api.post<AdminMember>('/admin/members', body)),
      invalidatesTags: ['admin'],
    }),
    updateMember: build.mutation<AdminMember, { id: string } & Schemas['MemberUpdateRequest']>({
      queryFn: changeMember((api, { id, ...body }) => api.patch(`/admin/members/${id}`, body)),
      invalidatesTags: ['admin'],
    }),
    removeMember: build.mutation<AdminMember, string>({
      queryFn: changeMember((api, id) => api.delete(`/admin/members/${id}`)),
      invalidatesTags: ['admin'],
    }),
    resendInvitation: build.mutation<AdminMember, string>({
      queryFn: changeMember((api, id) => api.post(`/admin/members/${id}/invitation`)),
      invalidatesTags: ['admin'],
    }),
    requestMemberDeletion: build.mutation<Schemas['DeletionRequest'], string>({
      queryFn: requestServer((api, id) =>
        api.post<Schemas['DeletionRequest']>(`/admin/members/${id}/deletion-request`),
      ),
      invalidatesTags: ['admin'],
    }),
    updateCongregation: build.mutation<Congregation, Schemas['CongregationUpdateRequest']>({
      queryFn: createQueryFunction(body => async dispatch => {
        const { data } = await dispatch(getSessionClient()).patch('/admin/congregation', body);
        dispatch(requestSync());
        return data;
      }),
      invalidatesTags: ['admin'],
    }),
  }),
});

export const { useListMembersQuery } = memberQueries;
export const {
  useCreateMemberMutation,
  useUpdateMemberMutation,
  useRemoveMemberMutation,
  useResendInvitationMutation,
  useRequestMemberDeletionMutation,
  useUpdateCongregationMutation,
} = memberMutations;
