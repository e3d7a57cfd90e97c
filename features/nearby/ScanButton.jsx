import { CameraView, useCameraPermissions } from 'expo-camera';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button.jsx';
import { ScanLineIcon } from '../../components/icons.js';
import { radii } from '../../constants/theme.js';
import { useToast } from '../../hooks/useToast.js';

export default function ScanButton({ onScanned }) {
    const [, requestPermission] = useCameraPermissions();
    const [isScanning, setIsScanning] = useState(false);
    const toast = useToast();

    async function start() {
        const { granted } = await requestPermission();
        if (granted) setIsScanning(true);
        else toast.complain({ code: 'cameraDenied' });
    }

    function finish({ data }) {
        setIsScanning(false);
        onScanned(data);
    }

    if (!isScanning)
        return <Button title="Scan a code" icon={ScanLineIcon} variant="quiet" onPress={start} />;
    return (
        <>
            <CameraView
                style={styles.camera}
                barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
                onBarcodeScanned={finish}
            />
            <Button title="Stop scanning" onPress={() => setIsScanning(false)} />
        </>
    );
}

const styles = StyleSheet.create({
    camera: { aspectRatio: 1, borderRadius: radii.input, overflow: 'hidden' },
});
