import { switchboard } from "./page-state";

const FRAME_MS = 150;
const EMPTY_DESK = { width: 720, height: 1280, color: "#2b2118" };

/** A video stream of whichever picture the switches name. */
function streamPicture(openWebcam: () => Promise<MediaStream>): MediaStream {
	const canvas = document.createElement("canvas");
	const context = canvas.getContext("2d") as CanvasRenderingContext2D;
	const picture = new Image();
	const webcam = Object.assign(document.createElement("video"), {
		muted: true,
	});
	let shown = "";

	function stopWebcam(): void {
		for (const track of (webcam.srcObject as MediaStream | null)?.getTracks() ??
			[])
			track.stop();
		webcam.srcObject = null;
	}

	async function switchTo(source: string): Promise<void> {
		shown = source;
		stopWebcam();
		if (source === "webcam") {
			webcam.srcObject = await openWebcam();
			await webcam.play();
		} else if (source) {
			picture.src = source;
		}
	}

	function paint(
		width: number,
		height: number,
		source?: CanvasImageSource,
	): void {
		if (canvas.width !== width || canvas.height !== height)
			Object.assign(canvas, { width, height });
		// Tells tests what a shot would hold, once this frame has reached the preview.
		const cameraShows = source ? shown : "";
		setTimeout(
			() => Object.assign(document.body.dataset, { cameraShows }),
			FRAME_MS,
		);
		context.fillStyle = EMPTY_DESK.color;
		context.fillRect(0, 0, width, height);
		if (source) context.drawImage(source, 0, 0);
	}

	function drawFrame(): void {
		const { cameraPicture } = switchboard.read();
		if (cameraPicture !== shown) void switchTo(cameraPicture);
		if (shown === "webcam" && webcam.videoWidth)
			paint(webcam.videoWidth, webcam.videoHeight, webcam);
		else if (shown && picture.complete && picture.naturalWidth)
			paint(picture.naturalWidth, picture.naturalHeight, picture);
		else paint(EMPTY_DESK.width, EMPTY_DESK.height);
	}

	drawFrame();
	const stream = canvas.captureStream();
	// expo-camera mirrors the preview unless the track says that it faces away.
	const [track] = stream.getVideoTracks();
	const getSettings = track.getSettings.bind(track);
	track.getSettings = () => ({ ...getSettings(), facingMode: "environment" });
	const timer = setInterval(() => {
		if (stream.active) return drawFrame();
		clearInterval(timer);
		stopWebcam();
	}, FRAME_MS);
	return stream;
}

/** Stands in for the camera's hardware, so that expo-camera really scans and photographs samples. */
export function installSampleCamera(): void {
	const { mediaDevices, permissions } = navigator;
	const openWebcam = mediaDevices.getUserMedia.bind(mediaDevices, {
		video: true,
	});
	const queryPermission = permissions.query.bind(permissions);
	mediaDevices.getUserMedia = async () => {
		if (switchboard.read().cameraDenied)
			throw new DOMException("Permission denied", "NotAllowedError");
		return streamPicture(openWebcam);
	};
	permissions.query = async (descriptor) =>
		descriptor.name === "camera"
			? ({
					state: switchboard.read().cameraDenied ? "denied" : "granted",
				} as PermissionStatus)
			: queryPermission(descriptor);
}
