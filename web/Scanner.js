import decodeQR from 'qr/decode.js';
import { useEffect, useEffectEvent, useRef } from 'react';

const SCAN_INTERVAL_MS = 150;

const readFrame = video => {
  const { videoWidth: width, videoHeight: height } = video;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.drawImage(video, 0, 0);
  return context.getImageData(0, 0, width, height);
};

/** Plays the rear camera in `video`, and returns the function that stops it. */
const startScanning = async (video, onScan) => {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment' },
  });
  video.srcObject = stream;

  const decodeFrame = () => {
    try {
      return decodeQR(readFrame(video));
    } catch {
      // The video has no frame yet, or the frame holds no QR code.
      return null;
    }
  };
  const timer = setInterval(() => {
    const text = decodeFrame();
    if (text) onScan(text);
  }, SCAN_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    stream.getTracks().forEach(track => track.stop());
  };
};

export const Scanner = ({ onScan, onError }) => {
  const videoRef = useRef(null);
  const handleScan = useEffectEvent(onScan);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    const started = startScanning(videoRef.current, handleScan).catch(error =>
      handleError(error.name === 'NotAllowedError' ? 'denied' : 'unavailable'),
    );
    return () => {
      started.then(stopScanning => stopScanning?.());
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- Effect events are not dependencies.
  }, []);

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      aria-hidden
      style={style}
    />
  );
};

const style = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
