import { api } from './api';
import { defineAllPagesQuery } from './allPages';

const dutyApi = api.injectEndpoints({
  endpoints: build => ({
    roster: build.query(defineAllPagesQuery('/duty-shifts')),
  }),
});

export const rosterEndpoint = dutyApi.endpoints.roster;
