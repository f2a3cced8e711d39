import { useState } from 'react';
import { BackHeader } from '../../components/BackHeader';
import { ConnectedScreen } from '../../components/connected/ConnectedScreen';
import { DeniedState } from '../../components/DeniedState';
import { FormSkeleton } from '../../components/FormSkeleton';
import { NotFoundState } from '../../components/NotFoundState';
import { usePermission } from '../../hooks/usePermission';
import { useSite } from '../sites/useSites';
import { UnitForm } from './UnitForm';
import { sortUnitsByAddress } from './unitNames';

/** With `isCommissioning`, the form also offers the addresses after the unit's. */
export function EditUnitScreen({ siteId, unitId, isCommissioning }) {
    const resource = useSite(siteId);
    const canUpdate = usePermission('unit.update');
    const [step, setStep] = useState({ unitId });
    const units = resource.data ? sortUnitsByAddress(resource.data) : [];
    const unitIndex = units.findIndex((unit) => unit.id === step.unitId);

    if (canUpdate && unitIndex >= 0) {
        return (
            <UnitForm
                key={step.unitId}
                site={resource.data}
                units={isCommissioning ? units.slice(unitIndex) : [units[unitIndex]]}
                previousChange={step.previousChange}
                onContinue={(nextUnit, previousChange) => setStep({ unitId: nextUnit.id, previousChange })}
            />
        );
    }
    return (
        <ConnectedScreen
            resource={resource}
            subject="unit"
            header={<BackHeader title="Name and zone" />}
            skeleton={<FormSkeleton fieldCount={2} />}
        >
            {() => (canUpdate ? <NotFoundState title="Unit not found" /> : <DeniedState />)}
        </ConnectedScreen>
    );
}
