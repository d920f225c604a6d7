<?xml version="1.0" encoding="utf-8"?>
<!-- A cloud over a road. The name also replaces the car library's notification icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="@android:color/white"
        android:pathData="M7,11.5 a3,3 0 0 1 -0.36,-5.97 a5.3,5.3 0 0 1 10.2,0.06 a3,3 0 1 1 0.6,5.91 Z" />
    <path
        android:fillColor="@android:color/white"
        android:fillType="evenOdd"
        android:pathData="M9.5,13 h5 L20,22.5 H4 Z M11.4,14.5 v2 h1.2 v-2 Z M11.2,18 v3 h1.6 v-3 Z" />
</vector>
