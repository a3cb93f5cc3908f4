import express from 'express';

/** Parses a JSON body and keeps its bytes in `request.rawBody`, as Cloud Functions does. */
export const parseJsonBody = express.json({
  verify(request, _response, rawBody) {
    request.rawBody = rawBody;
  },
});
