import Announce from './Announce.jsx';
import AppText from './AppText.jsx';

/** Text that a screen reader says as it appears or changes. */
export default function LiveText({ text, ...look }) {
    return (
        <>
            <Announce text={text} />
            <AppText role="status" {...look}>
                {text}
            </AppText>
        </>
    );
}
