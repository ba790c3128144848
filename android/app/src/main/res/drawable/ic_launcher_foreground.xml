<!-- Drawn by dev/commands/icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="40" android:translateY="40">
        <path
            android:pathData="M28 24C28 32 27.5 39 25.5 45C23.5 51 20 54 15.5 54C11.5 54 9 51.5 9 48.5C9 45.5 11.5 43 15.5 43C24 43 26 54 37 54C48 54 55 44 55 32C55 19 46 10 32 10C24 10 17 13 12 19"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="5"
            android:strokeLineCap="round" />
        <path android:pathData="M6.5 19a5.5 5.5 0 1 0 11 0a5.5 5.5 0 1 0 -11 0Z" android:fillColor="#FFFFFF" />
    </group>
</vector>
