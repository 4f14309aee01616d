import type { Schemas } from '../api/schemas';
import type { FileContent } from '../platform/services';
import { createQueryFunction, type QueryFunction } from './queryFunction';
import { serverApi } from './serverApi';
import { getSessionClient } from './sessionClient';

function uploadFile<Result>(url: string): QueryFunction<Result, FileContent> {
  return createQueryFunction(file => async (dispatch, _getState, { services }) => {
    const form = new FormData();
    services.files.appendToForm(form, 'file', file);
    const response = await dispatch(getSessionClient()).postForm<Result>(url, form);
    return response.data;
  });
}

const memberImportEndpoints = serverApi.injectEndpoints({
  endpoints: build => ({
    previewMemberImport: build.mutation<Schemas['ImportPreview'], FileContent>({
      queryFn: uploadFile<Schemas['ImportPreview']>('/admin/member-imports/preview'),
    }),
    importMembers: build.mutation<Schemas['ImportResponse'], FileContent>({
      queryFn: uploadFile<Schemas['ImportResponse']>('/admin/member-imports'),
      invalidatesTags: ['admin'],
    }),
  }),
});

export const { usePreviewMemberImportMutation, useImportMembersMutation } = memberImportEndpoints;
