<resources>
    <color name="page">#F4F0E8</color>
    <color name="accent">#85552C</color>
    <bool name="is_page_light">true</bool>
</resources>
