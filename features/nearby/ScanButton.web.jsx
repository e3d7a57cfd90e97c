/** The desktop takes the link as text: in a browser, the camera library fetches its decoder from the internet. */
export default function ScanButton() {
    return null;
}
