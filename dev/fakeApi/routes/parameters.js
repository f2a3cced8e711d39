import filter from 'lodash/filter';

import { findOrFail, replyWithList } from '../replies';
import { listUnits } from './units';

export const PARAMETER_ROUTES = {
    'GET /units/{unitId}/parameters': (context) => {
        const unit = findOrFail(listUnits(context), context.params.unitId);
        return replyWithList(filter(context.state.parameters, { unit_id: unit.id }));
    },
};
