import { ListGroup } from '../../components/ListGroup';
import { NextActionRow } from '../policies/NextActionRow';
import { UnitStatisticsRow } from '../statistics/UnitStatisticsRow';

export function UnitLinks({ unit, nextAction, timeZone }) {
    return (
        <ListGroup>
            {nextAction && <NextActionRow nextAction={nextAction} timeZone={timeZone} />}
            <UnitStatisticsRow unit={unit} />
        </ListGroup>
    );
}
