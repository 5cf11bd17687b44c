<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="80"
    android:viewportHeight="80">
    <!-- The margin keeps the mark inside the 66 dp circle that every launcher shows. -->
    <group android:translateX="16" android:translateY="16">
        <path
            android:pathData="M12.5,38V21.5a11.5,11.5 0 0 1 23,0V38"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="3.4" />
        <path android:fillColor="#FFFFFF" android:pathData="M19.8,24a4.2,4.2 0 1 0 8.4,0a4.2,4.2 0 1 0 -8.4,0z" />
        <path android:fillColor="#A5D5FF" android:pathData="M18,39.5v-2a6,6.5 0 0 1 12,0v2z" />
    </group>
</vector>
