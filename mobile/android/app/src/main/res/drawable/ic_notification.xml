<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="36"
    android:viewportHeight="36">
    <path
        android:pathData="M6.5,32V15.5a11.5,11.5 0 0 1 23,0V32"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="3.4" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M13.8,18a4.2,4.2 0 1 0 8.4,0a4.2,4.2 0 1 0 -8.4,0zM12,33.5v-2a6,6.5 0 0 1 12,0v2z" />
</vector>
