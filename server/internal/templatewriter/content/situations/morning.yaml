label: Getting ready
need: switch
keywords: [
  getting ready, get ready, ready for school, ready for the day, morning, mornings, morning routine,
  morning rush, busy mornings, before school, wake up, waking up, won't wake up, hard to wake,
  get up, getting up, won't get up, alarm, getting dressed, get dressed, won't get dressed,
  dress herself, dress himself, clothes, picking clothes, outfit, socks, shoes on, put on shoes,
  tie shoes, brush hair, out the door, running late, late for school, on time, hurry, dawdling,
  slow in the morning, good morning, what to wear, what clothes, getting out the door,
  misses the bus, miss the bus, catch the bus, dawdle, same dress, same shirt, wear the same,
  won't wear, uniform, leave the house, leaving the house, get going, start the day, school run,
  am routine, rise and shine, hair brushing, tangles, put on pants, always late,
  ready for preschool, ready for daycare, ready in the morning,
  ]
hints: [
  wear, dress, shirt, pants, shoes, hair, late, slow, rush, tags, seams, ponytail, 6am, 7am, early,
  groggy, dressed,
  ]

openings:
  - ages: any
    scene: { room: bedroom, pose: sit, mood: sleepy, prop: blanket }
    simple: |
      It was morning, but {hero} {was} not ready for it.
      + The bed was so warm, and the floor was so cold.
    rich: |
      Morning had arrived without asking if {hero} {was} ready for it.
      [group] All over town, their beds were exactly the right warmth.
      [else] The bed was exactly the right warmth, for the first time all night.
      + Out there were clothes, and breakfast, and people wanting things.
      [group] They each sent one toe out to check, and the news was that it was cold.
      [else] {they} sent one toe out to check, and it reported that it was cold.
  - ages: any
    scene: { room: bedroom, pose: think, mood: calm }
    simple: |
      {hero} had to get dressed, but had lost a sock.
      + “Are you dressed yet?” a grown-up called.
    rich: |
      “Are you ready?” called a grown-up, and {hero} said, “Almost!”
      This was true if you counted one sock as almost.
      + {they} had been looking for the other and had found three better things.
      {they} sat on the floor and tried to think like a sock.
  - ages: any
    scene: { room: kitchen, pose: sit, mood: worried, prop: backpack }
    simple: |
      Hurry, hurry, {hero} had to get ready!
      + There were teeth and shoes and a bag to do.
    rich: |
      Everyone was in a hurry that morning, and hurrying made {hero} slower.
      [young] There were teeth to brush, buttons to do, and shoes to find.
      [else] There were teeth to brush, a bag to pack, and a form that needed signing.
      + All the jobs were shouting at once that they should go first.
      {they} stopped in the middle of the kitchen and did none of them.
  - ages: any
    scene: { room: bedroom, pose: sit, mood: frustrated, prop: hat }
    simple: |
      {hero} did not want to get dressed.
      + One shirt was itchy, and one was just wrong.
    rich: |
      It was time to get dressed, and {hero} had nothing that felt right.
      One shirt itched, one pinched, and the good one was in the wash.
      + Pajamas had never given anybody this kind of trouble.
      {they} sat among the clothes while the sun crept across the rug.

echoes:
  - ages: any
    simple: |
      Getting dressed was easy next to this.
    rich: |
      This was as hard as getting out of bed, and {hero} had managed that.
  - ages: any
    simple: |
      Rushing did not help, just like at home.
    rich: |
      Rushing worked no better here than it did on a school morning.
  - ages: any
    simple: |
      This was the oddest morning {hero} had ever had.
    rich: |
      As with getting ready, {hero} had to work out what came first.
  - ages: any
    simple: |
      It was a lot, so early in {hero}’s day.
    rich: |
      {hero} had been half asleep before, but {they} {were} wide awake now.

endings:
  - ages: any
    scene: { room: bedroom, pose: cheer, mood: happy, prop: backpack }
    simple: |
      {hero} had {feat}, so socks were easy.
      + Shirt, pants, sock, sock, shoe, shoe, done!
      {they} got to the door first of all.
    rich: |
      The clock had hardly moved, and {hero} felt wide awake.
      {they} had {feat} before breakfast, so getting dressed was nothing.
      + The missing things all turned up, looking innocent.
      When the grown-up came to call {them}, {they} {were} already at the door.
  - ages: any
    scene: { room: kitchen, pose: hold, mood: happy, prop: toothbrush }
    simple: |
      {hero} got ready, one thing at a time.
      + Clothes, food, teeth, and shoes were done.
      Not even {companion} could be so quick!
    rich: |
      {hero} lined the morning’s jobs up and made them take turns.
      Clothes went first, then breakfast, then teeth, then shoes.
      + Taken singly, not one of them put up much of a struggle.
      {companion} would have been amazed, for {they} had a minute to spare.
  - ages: any
    scene: { room: bedroom, pose: stand, mood: happy }
    simple: |
      After that, {hero} felt wide awake.
      + What else might a day like this hold?
      On went the clothes, and out {they} went.
    rich: |
      {hero} stretched until something popped and pulled the curtains wide.
      If the day had started like that, the rest might be worth seeing.
      + {they} found something soft to wear and got it right way out.
      “Next stop, {land},” {they} told the mirror, and set off to meet the morning.
  - ages: any
    scene: { room: living_room, pose: walk, mood: happy, prop: backpack }
    simple: |
      {hero} raced the clock to get ready.
      + Tick went the clock, and zip went the coat.
      {they} won, and went {sound} like {companion}!
    rich: |
      {hero} gave the clock a look and challenged it to a race.
      The clock was steady, but it had never had an adventure before breakfast.
      + {they} pulled ahead at the sink and never looked back.
      {they} went out the door with both shoes on, and one proud {sound} for {companion}.
