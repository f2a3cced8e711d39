import KeyRound from 'lucide-react-native/icons/key-round';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { FormTextField } from '../../components/FormTextField';
import { getNextFieldProps } from '../../components/getNextFieldProps';

// The patterns of POST /gateways/claim, which ignores case, spaces and dashes.
const SERIAL_RULES = {
    required: 'Enter the serial from the label.',
    pattern: {
        value: /^[\s-]*([A-Za-z0-9][\s-]*){8,20}$/,
        message: 'A serial has 8 to 20 letters or digits.',
    },
};
const CLAIM_CODE_RULES = {
    required: 'Enter the claim code from the label.',
    pattern: { value: /^[\s-]*([0-9][\s-]*){6}$/, message: 'A claim code has 6 digits.' },
};

/** The fields `serial` and `claim_code` of `form`: what is printed on a gateway. */
export function GatewayLabelFields({ form }) {
    return (
        <>
            <FormTextField
                control={form.control}
                name="serial"
                rules={SERIAL_RULES}
                label="Serial"
                placeholder="8–20 letters or digits"
                icon={ScanBarcode}
                autoCapitalize="characters"
                autoCorrect={false}
                autoComplete="off"
                maxLength={40}
                {...getNextFieldProps(form, 'claim_code')}
            />
            <FormTextField
                control={form.control}
                name="claim_code"
                rules={CLAIM_CODE_RULES}
                label="Claim code"
                placeholder="6 digits"
                icon={KeyRound}
                inputMode="numeric"
                autoComplete="off"
                maxLength={12}
            />
        </>
    );
}
