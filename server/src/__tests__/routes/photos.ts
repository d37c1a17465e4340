import { getPhotoApiPath } from '@moonwren/core';
import { createImage } from '../../../../dev/testing/testImages';
import { pushPhotoEvent } from '../../photos/__tests__/builders';
import { addPhoto } from '../support/fixtures';
import { createStatusTable } from '../support/roles';

export const rows = [
  {
    route: 'PUT /babies/:babyId/photos/:id',
    createRequest: async ({ owner, babyId }) => ({
      path: (await pushPhotoEvent(owner, babyId)).path,
      body: await createImage().jpeg().toBuffer(),
    }),
    expected: createStatusTable(403, { owner: 204, caregiver: 204 }),
  },
  ...['image', 'thumbnail'].map((variant) => ({
    route: 'GET /babies/:babyId/photos/:id',
    variant,
    async createRequest({ server, owner, babyId }) {
      const { record } = await addPhoto(server, owner, babyId);
      return { path: `${getPhotoApiPath(record)}?variant=${variant}` };
    },
    expected: createStatusTable(403, { owner: 200, caregiver: 200 }),
  })),
];
