young:
  titles: ["{hero} and the Stuck Zipper", "{hero} Feeds the Fish", "Zip, {hero}, Zip!"]
  slots: { adult: Grandma Lou, feeling: frustration, trouble: the stuck zipper, thought: I can’t do anything by myself, step: look at it up close }
  recap:
    premise: "{hero}’s coat zipper stuck every time, no matter how {they} pulled."
    outcome: "{hero} looked closely, freed a bit of cloth, and zipped it."
    slots: { step: slow down and look closely }
  problem:
    scene: { room: living_room, pose: stand, mood: determined, prop: hat }
    simple: |
      {hero} wanted to go out in the snow.
      “Need help with that zipper?” asked {their} sitter, {adult}.
      “No, I can do it!”
      + But the zipper did not agree.
    rich: |
      The first snow had come, and no one had made a mark in it yet.
      {hero} had on boots, a hat and a brand-new coat.
      “Shall I do the zipper?” asked {adult}, who looked after {them} on Fridays.
      + She was everybody’s grandma, up and down the whole street.
      “I can do it myself,” said {hero}.
      + {they} had watched it done at least a thousand times.
      The zipper went up one inch and split open from the bottom.
  setback:
    scene: { room: living_room, pose: sit, mood: frustrated, prop: hat }
    simple: |
      {hero} pulled harder and harder.
      The zipper just bit {their} scarf.
      “I quit, and I don’t like snow!”
      + Off came the coat, inside out.
    rich: |
      {hero} tried again harder, and then again even harder than that.
      On the fifth try, the zipper took a bite out of {their} scarf.
      + It would not give the scarf back without a tug-of-war.
      {they} thrashed out of the coat and flung it on the floor.
      “I quit, and I don’t even like snow!” {they} yelled.
      + The coat lay there with one arm inside out.
      Past the window went a dog, making the very first tracks.
  low_point:
    scene: { room: living_room, pose: sit, mood: sad }
    simple: |
      {hero}’s fingers felt like fat hot dogs.
      “{thought},” {they} thought.
      + {their} hat was hot and itchy.
    rich: |
      {hero}’s fingers felt as thick and clumsy as ten hot dogs.
      {their} hat itched, and there was a lump in {their} throat.
      + Big people did zippers all day long without even looking.
      “{thought},” {they} thought.
      + {they} would have to stay indoors until it was warm enough for no coat.
      The worst part was that {they} did like snow.
  attempt:
    scene: { room: living_room, pose: think, mood: determined }
    simple: |
      {hero} laid the coat flat and looked.
      The zipper had a mouth, like a fish.
      + It looked hungry.
      {they} fed it the other end, all the way.
    rich: |
      {hero} spread the coat on the floor, where {they} could see it right side up.
      Up close, the zipper had a little mouth, like a fish.
      The pin on the other side was just like a worm.
      + All this time, {they} had been giving the fish only half its dinner.
      {they} pushed the worm all the way down until it clicked.
      + It did not take any muscles at all.
      Then {they} pulled gently, and the fish swam right to the top.
  resolution:
    scene: { room: playground, pose: cheer, mood: happy, prop: hat }
    simple: |
      With the coat on, it took three more tries.
      Then zip, it went up to {their} chin!
      + {adult} opened the door.
      {hero} flopped right into the snow.
    rich: |
      Now the coat was zipped, but {hero} was not in it.
      {they} undid it, put it on and fed the fish again.
      It was harder from the top, and it took three more tries.
      + {adult} kept her hands in her pockets the whole time.
      At last the zipper sailed all the way up to {their} chin.
      + The dog had used up quite a lot of the snow by then.
      {hero} found a smooth patch by the fence and flopped into it.
older:
  titles: ["{hero} and the Robot That Turned Left", "{hero}, Try Nineteen", "One Change for {hero}"]
  slots: { adult: Ms. Adeyemi, feeling: frustration, trouble: the robot maze, thought: I’m just not built for this, step: test one small piece }
  recap:
    premise: "{hero}’s robot had hit the same wall of its maze twelve times."
    outcome: "{hero} tested one turn at a time, and the robot got one wall farther."
    role: "{their} teacher"
  problem:
    scene: { room: classroom, pose: sit, mood: frustrated, prop: car }
    simple: |
      {hero}’s robot had to get through a maze.
      It hit the same wall twelve times.
      “Ten minutes left,” said the tech teacher, {adult}.
      + All the other robots were done.
    rich: |
      The task was to code a small robot to get through a maze.
      {hero}’s robot rolled out, turned left and drove into the wall.
      It had now done this twelve times, with no loss of hope.
      + The team at the next table had finished and was teaching theirs to dance.
      “Fifteen minutes left,” called the tech teacher, {adult}.
      + {hero} had read the code so often that it no longer looked like words.
      On try thirteen, the robot turned left and drove into the wall.
  setback:
    scene: { room: classroom, pose: sit, mood: frustrated, prop: box }
    simple: |
      {hero} changed six things at once.
      Now the robot just spun in place.
      “I’m done,” {they} said, and shut the laptop.
      + The robot kept on spinning.
    rich: |
      {hero} pounded the keys and changed six things at once.
      Now the robot did not reach the wall at all.
      It spun in place at the start line, playing a cheerful tune.
      + {they} had not even known that it could play a tune.
      “This thing is junk, and I’m done,” {they} said.
      + {they} selected the entire program, all three days of it.
      {their} finger hung over the delete key.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero}’s jaw was tight, and {their} head ached.
      “{thought},” {they} thought.
      + It looked so easy for the rest.
    rich: |
      {hero}’s jaw ached, and a tight band ran around {their} head.
      Each cheer from the next table felt like sand in a sock.
      + If {they} had not been trying, it would not have been so bad.
      But {they} had been trying as hard as {they} knew how.
      “{thought},” {they} thought.
      + Quitting would at least be something that worked the first time.
  attempt:
    scene: { room: classroom, pose: hold, mood: determined, prop: car }
    simple: |
      {hero} chose to test just one move.
      “Go straight” made the robot curve left.
      + So {they} flipped it over.
      One wheel was jammed with fuzz!
    rich: |
      {hero} undid the six changes and gave up on the maze for now.
      {they} would ask the robot to do just one thing, and watch.
      Told to go straight for one foot, it curved gently to the left.
      + That was interesting, which was a change from being infuriating.
      No line of code could cause that, so {they} turned the robot over.
      + It waved its wheels in the air like a beetle.
      Wound tight around the left axle was a wad of carpet fuzz.
  resolution:
    scene: { room: classroom, pose: cheer, mood: happy, prop: car }
    simple: |
      {hero} cleaned the wheel and tried once more.
      The robot got halfway before the bell.
      + {adult} said to come back at lunch.
      {hero} cheered as it hit a brand-new wall.
    rich: |
      {hero} picked out the fuzz and showed it to {adult}.
      “That’s a real bug, and most people never think to look,” said {adult}.
      + She taped it to the whiteboard and wrote the date underneath.
      There was time for just one more run before the bell.
      The robot took the first turn, then the second, then the third.
      + It was not going to finish today, and {hero} had already signed up for lunch.
      {they} cheered out loud as it drove into a whole new wall.
report:
  summaries:
    - "We read a story in which {hero} nearly gave up over {trouble}. Pushing harder did not work, but slowing down and looking closely did."
    - "In today’s story, {hero} tried the same thing again and again and grew more frustrated each time. After a pause, {hero} tried a different way and made real progress."
  questions:
    - "In the story, what was the difference between trying harder and trying another way?"
    - "What makes you want to say “I quit”?"
    - "What is easy for you now that used to be really hard?"
    - "When you are stuck, do you want a hint, some help or some time?"
  tips:
    - "Before stepping in, ask {hero} “Hint, help or time?” and go with the answer."
    - "Let {hero} hear you get stuck on something, such as a jar or a form: “This is annoying. I’ll stop for a minute and then try it another way.”"
