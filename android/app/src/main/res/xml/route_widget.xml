<?xml version="1.0" encoding="utf-8"?>
<!-- 30 minutes is the shortest update period that Android honours. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:configure="app.milecast.widget.WidgetSetupActivity"
    android:description="@string/widget_description"
    android:initialLayout="@layout/rn_widget"
    android:minWidth="250dp"
    android:minHeight="110dp"
    android:minResizeWidth="150dp"
    android:minResizeHeight="110dp"
    android:previewImage="@drawable/route_widget_preview"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="4"
    android:targetCellHeight="2"
    android:updatePeriodMillis="1800000"
    android:widgetCategory="home_screen|keyguard"
    android:widgetFeatures="reconfigurable" />
