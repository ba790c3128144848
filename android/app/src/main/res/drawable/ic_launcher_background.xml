<!-- Drawn by dev/commands/icons.ts. -->
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#8C5A2E" android:endColor="#D9A441" />
</shape>
