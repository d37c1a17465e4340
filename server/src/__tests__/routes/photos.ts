import { getPhotoApiPath } from '@moonwren/core';
import { createImage } from '../../../../dev/testing/testImages';
import { pushPhotoEvent } from '../../photos/__tests__/builders';
import { addPhoto } from '../support/fixtures';
import { createStatusTable } from '../support/roles';

export const rows = [
  ...['owner', 'caregiver'].map((author) => ({
    route: 'PUT /babies/:babyId/photos/:id',
    variant: `for an event of the ${author}`,
    createRequest: async (family) => ({
      path: (await pushPhotoEvent(family[author], family.babyId)).path,
      body: await createImage().jpeg().toBuffer(),
    }),
    expected: createStatusTable(403, { [author]: 204 }),
  })),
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
