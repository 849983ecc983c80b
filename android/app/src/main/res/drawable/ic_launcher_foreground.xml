<!-- Drawn by scripts/drawPhoneIcons.mjs. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="160"
    android:viewportHeight="160">
    <group android:translateX="32" android:translateY="32">
        <path
            android:pathData="M46 22A26 26 0 1 0 73.7 52"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="9"
            android:strokeLineCap="round" />
        <path
            android:pathData="M67 12Q70 27 85 30Q70 33 67 48Q64 33 49 30Q64 27 67 12Z"
            android:fillColor="#FFC105" />
    </group>
</vector>
