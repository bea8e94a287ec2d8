<!-- Lucide's plug-zap glyph, centred in the adaptive icon's 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="54"
    android:viewportHeight="54">
    <group
        android:translateX="16"
        android:translateY="14.5">
        <path
            android:pathData="M6.3 20.3a2.4 2.4 0 0 0 3.4 0L12 18l-6 -6l-2.3 2.3a2.4 2.4 0 0 0 0 3.4Z M2 22l3 -3 M7.5 13.5L10 11 M10.5 16.5L13 14 M18 3l-4 4h6l-4 4"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
