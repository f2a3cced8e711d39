import { DeleteButton } from '../../components/connected/DeleteButton';

export function DeletePolicyButton({ policy, onDeleted }) {
    return (
        <DeleteButton
            label="Delete policy"
            name={policy.name}
            message="Its units keep their current settings. To pause the policy instead, switch it off."
            sendRequest={(api) =>
                api.DELETE('/policies/{policyId}', { params: { path: { policyId: policy.id } } })
            }
            onDeleted={onDeleted}
        />
    );
}
