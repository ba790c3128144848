<resources>
    <color name="page">#131009</color>
    <color name="accent">#E0B057</color>
    <bool name="is_page_light">false</bool>
</resources>
