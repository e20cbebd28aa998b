<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M48 47 A13 13 0 0 1 74 47 C74 53.5 70.5 56.5 68 60 C65.5 63.5 66 73.5 57.5 73.5 C54 73.5 51.5 71.5 50.5 68.5 M66.5 47 A5.5 5.5 0 0 0 55.5 47 C55.5 51 59.5 52 59.5 55.5 C59.5 58 57.5 59.5 55.5 60 M42.5 52 Q40 57 42.5 62 M35.5 48 Q31 57 35.5 66"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="4" />
</vector>
