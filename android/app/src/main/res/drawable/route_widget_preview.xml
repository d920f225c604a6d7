<?xml version="1.0" encoding="utf-8"?>
<!-- The widget picker's schematic of the widget: bars stand for its texts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="200dp"
    android:height="100dp"
    android:viewportWidth="300"
    android:viewportHeight="150">
    <path
        android:fillColor="@color/app_card"
        android:pathData="M24,0 H276 a24,24 0 0 1 24,24 V126 a24,24 0 0 1 -24,24 H24 a24,24 0 0 1 -24,-24 V24 a24,24 0 0 1 24,-24 Z" />
    <path
        android:pathData="M24,26 H120"
        android:strokeColor="@color/app_text"
        android:strokeLineCap="round"
        android:strokeWidth="12" />
    <path
        android:pathData="M22,45 H150"
        android:strokeColor="@color/app_text_secondary"
        android:strokeLineCap="round"
        android:strokeWidth="8" />
    <path
        android:pathData="M230,32 H271"
        android:strokeAlpha="0.4"
        android:strokeColor="@color/level_danger"
        android:strokeLineCap="round"
        android:strokeWidth="22" />
    <path
        android:pathData="M23,76 H200"
        android:strokeColor="@color/app_text"
        android:strokeLineCap="round"
        android:strokeWidth="10" />
    <path
        android:pathData="M22,103 H76"
        android:strokeColor="@color/level_none"
        android:strokeLineCap="round"
        android:strokeWidth="8" />
    <path
        android:pathData="M86,103 H104"
        android:strokeColor="@color/level_caution"
        android:strokeLineCap="round"
        android:strokeWidth="8" />
    <path
        android:pathData="M114,103 H140"
        android:strokeColor="@color/level_danger"
        android:strokeLineCap="round"
        android:strokeWidth="8" />
    <path
        android:pathData="M150,103 H176"
        android:strokeColor="@color/level_advisory"
        android:strokeLineCap="round"
        android:strokeWidth="8" />
    <path
        android:pathData="M186,103 H278"
        android:strokeColor="@color/level_none"
        android:strokeLineCap="round"
        android:strokeWidth="8" />
    <path
        android:pathData="M21,127 H100"
        android:strokeColor="@color/app_text_secondary"
        android:strokeLineCap="round"
        android:strokeWidth="6" />
</vector>
